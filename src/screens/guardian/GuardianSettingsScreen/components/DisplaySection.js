import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../../components/adult/Card';
import { ImageStyleOptions } from '../../../../components/adult/SettingOptions';
import SliderRow from '../../../../components/adult/SliderRow';
import ToggleRow from '../../../../components/adult/ToggleRow';
import Text from '../../../../components/Text';
import { SETTING_RANGES } from '../../../../domain/settings';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII, TEXT_VARIANTS } from '../../../../theme';

export default function DisplaySection({ settings, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const renderTextSample = textScale => (
    <View style={styles.sample}>
      <Text
        variant="childLabel"
        size={(TEXT_VARIANTS.childLabel.fontSize * textScale) / 100}
        maxScale={1}
      >
        {t('guardian.display.textSample')}
      </Text>
    </View>
  );
  return (
    <Card title={t('guardian.display.title')}>
      <ImageStyleOptions
        hasPreviews
        value={settings.imageStyle}
        onChange={imageStyle => onChange({ imageStyle })}
      />
      {settings.imageStyle === 'photo' && (
        <Text variant="caption" color="textSecondary">
          {t('guardian.display.photoHint')}
        </Text>
      )}
      <SliderRow
        label={t('guardian.display.textScale')}
        value={settings.textScale}
        range={SETTING_RANGES.textScale}
        formatValue={value => t('guardian.percent', { value })}
        renderPreview={renderTextSample}
        onChange={textScale => onChange({ textScale })}
      />
      <ToggleRow
        title={t('guardian.display.highContrast')}
        description={t('guardian.display.highContrastHint')}
        value={settings.highContrast}
        onChange={highContrast => onChange({ highContrast })}
      />
    </Card>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    sample: {
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.medium,
      backgroundColor: colors.page,
      ...outline,
    },
  });
