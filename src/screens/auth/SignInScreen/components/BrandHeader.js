import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../../../components/adult/IconButton';
import Gradient from '../../../../components/Gradient';
import Mascot from '../../../../components/Mascot';
import Text from '../../../../components/Text';
import { PAGE_MARGIN } from '../../../../theme';

/** How far the card below reaches into the header. */
export const CARD_OVERLAP = 36;

export default function BrandHeader({ isCompact, onBack }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + (isCompact ? 12 : 32);
  return (
    <Gradient
      style={[styles.header, isCompact && styles.compact, { paddingTop }]}
    >
      <Mascot size={isCompact ? 64 : 112} />
      <View>
        <Text
          variant="childDisplay"
          size={38}
          color="onPrimary"
          align="center"
          maxScale={1.2}
        >
          {t('common.appName')}
        </Text>
        <Text color="onPrimary" align="center" maxScale={1.2}>
          {t('signIn.tagline')}
        </Text>
      </View>
      {onBack && (
        <View style={[styles.back, { top: insets.top + 10 }]}>
          <IconButton
            label={t('common.back')}
            icon="chevron-back"
            onPress={onBack}
          />
        </View>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: CARD_OVERLAP + 16,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
  compact: { flexDirection: 'row', gap: 12 },
  back: { position: 'absolute', left: PAGE_MARGIN },
});
