import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Touchable from '../../../../components/adult/Touchable';
import Icon from '../../../../components/Icon';
import AdultRegion from '../../../../components/selection/AdultRegion';
import Text from '../../../../components/Text';
import { useStyles } from '../../../../hooks/useTheme';
import { ADULT_TARGET_SIZE, PAGE_MARGIN, RADII } from '../../../../theme';

const MODE_ICONS = { parent: 'heart', guide: 'school' };
const MAX_TEXT_SCALE = 1.2;
const GAP = 8;
const MODE_WIDTH = 40;
/** Fixed, so that a longer line never moves the choices. */
const LINE_HEIGHT = 44;
const SINGLE_ROW_WIDTH = 700;
const SINGLE_ROW_ACTIONS_WIDTH = 372;
const ACTION_FONT_SIZE = 13;

/**
 * The adult's part of the player: a coaching `line` and optional `actions`, each
 * `{id, icon, isActive?, onPress}`, whose id is a key of `player.adultBar`.
 * `children` are further controls, shown below.
 */
export default function AdultBar({
  supportMode,
  line,
  actions = [],
  children,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: 'player.adultBar' });
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const width =
    useWindowDimensions().width - insets.left - insets.right - 2 * PAGE_MARGIN;
  const isSingleRow = width >= SINGLE_ROW_WIDTH && actions.length > 0;
  const actionsWidth = isSingleRow ? SINGLE_ROW_ACTIONS_WIDTH : width;
  const lineWidth =
    width - MODE_WIDTH - GAP - (isSingleRow ? actionsWidth + GAP : 0);
  const actionWidth = (actionsWidth + GAP) / actions.length - GAP;
  return (
    <AdultRegion
      role="toolbar"
      aria-label={t(supportMode)}
      style={[
        styles.bar,
        isSingleRow && styles.singleRow,
        { paddingBottom: Math.max(insets.bottom, GAP) },
      ]}
    >
      <View style={styles.coaching}>
        <View style={styles.mode}>
          <Icon name={MODE_ICONS[supportMode]} size={18} color="onPrimary" />
          <Text variant="label" size={12} maxScale={1} color="onPrimary">
            {t(supportMode)}
          </Text>
        </View>
        <Text
          variant="caption"
          size={14}
          maxScale={MAX_TEXT_SCALE}
          color="onPrimary"
          fitWidth={lineWidth}
          fitHeight={LINE_HEIGHT}
          style={{ width: lineWidth }}
        >
          {line}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ id, icon, isActive, onPress }) => {
            const color = isActive ? 'adultBar' : 'onPrimary';
            return (
              <Touchable
                key={icon}
                label={t(id)}
                onPress={onPress}
                style={[
                  styles.action,
                  { width: actionWidth },
                  isActive && styles.activeAction,
                ]}
              >
                <Icon name={icon} size={16} color={color} />
                <Text
                  variant="label"
                  size={ACTION_FONT_SIZE}
                  maxScale={1}
                  color={color}
                  numberOfLines={1}
                >
                  {t(id)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
      {children}
    </AdultRegion>
  );
}

const createStyles = ({ colors, isHighContrast }) =>
  StyleSheet.create({
    bar: {
      gap: 4,
      paddingTop: GAP,
      paddingHorizontal: PAGE_MARGIN,
      borderTopLeftRadius: RADII.large,
      borderTopRightRadius: RADII.large,
      backgroundColor: colors.adultBar,
    },
    singleRow: { flexDirection: 'row', gap: GAP },
    coaching: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: GAP,
      height: LINE_HEIGHT,
    },
    mode: { width: MODE_WIDTH, alignItems: 'center' },
    actions: { flexDirection: 'row', gap: GAP },
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      height: ADULT_TARGET_SIZE,
      borderWidth: isHighContrast ? 1 : 0,
      borderColor: colors.onPrimary,
      borderRadius: RADII.small,
      backgroundColor: colors.onPrimarySoft,
    },
    activeAction: { backgroundColor: colors.onPrimary },
  });
