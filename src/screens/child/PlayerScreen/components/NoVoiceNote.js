import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import { useStyles } from '../../../../hooks/useTheme';
import { RADII } from '../../../../theme';

export default function NoVoiceNote() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="alert" style={styles.note}>
      <Icon name="volume-mute" size={20} color="accentText" />
      <Text
        variant="caption"
        maxScale={1}
        color="accentText"
        style={styles.text}
      >
        {t('common.noVoiceNote')}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'center',
      gap: 8,
      marginVertical: -4,
      paddingHorizontal: 12,
      paddingVertical: 4,
      borderRadius: RADII.small,
      backgroundColor: colors.accentSoft,
      ...outline,
    },
    text: { flexShrink: 1 },
  });
