import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../theme';
import Text from '../Text';

/** The pill that says "now" or "next"; `turn` is one of these two. */
export default function TurnBadge({ turn, size = 17, maxScale = 1.2 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = turn === 'now' ? colors.accentText : colors.violet;
  return (
    <View
      style={[
        styles.badge,
        {
          backgroundColor,
          paddingHorizontal: size * 0.7,
          paddingVertical: size * 0.2,
        },
      ]}
    >
      <Text
        variant="childLabel"
        size={size}
        maxScale={maxScale}
        color="onPrimary"
      >
        {t(`day.${turn}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.pill },
});
