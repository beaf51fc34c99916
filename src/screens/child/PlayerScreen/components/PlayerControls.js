import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Picture from '../../../../components/Picture';
import Selectable from '../../../../components/selection/Selectable';
import Text from '../../../../components/Text';
import { useChildNavigation } from '../../../../hooks/useChildNavigation';
import { useStyles, useTheme } from '../../../../hooks/useTheme';
import { ROUTES } from '../../../../navigation/routeNames';
import { CHILD_TARGET_SIZE, RADII } from '../../../../theme';

const GAP = 8;
const PICTURE_SIZE = 30;
const MAX_BUTTON_WIDTH = 200;
/** The width of the longest label at 100 % text. */
const LABEL_WIDTH = 62;
const INLINE_MARGIN = PICTURE_SIZE + 16;

/** Help, break and Talk, within `width`. Help is disabled without `onHelp`. */
export default function PlayerControls({ width, onHelp }) {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const styles = useStyles(createStyles);
  const { openScreen } = useChildNavigation();
  const buttonWidth = Math.min((width - 2 * GAP) / 3, MAX_BUTTON_WIDTH);
  const isStacked = LABEL_WIDTH * textScale + INLINE_MARGIN > buttonWidth;
  const controls = [
    { id: 'help', pictureId: 'raising_hand', onSelect: onHelp },
    {
      id: 'break',
      pictureId: 'couch',
      onSelect: () =>
        openScreen(ROUTES.breaks, t('player.break'), { isFromPlayer: true }),
    },
    {
      id: 'talk',
      pictureId: 'talk',
      onSelect: () =>
        openScreen(ROUTES.quickTalk, t('player.talk'), { hasBackButton: true }),
    },
  ];
  return (
    <View style={styles.controls}>
      {controls.map(({ id, pictureId, onSelect }) => (
        <Selectable
          key={id}
          label={t(`player.${id}`)}
          scanGroup="controls"
          disabled={!onSelect}
          onSelect={onSelect}
          style={[
            styles.button,
            { width: buttonWidth },
            isStacked && styles.stackedButton,
            !onSelect && styles.disabled,
          ]}
        >
          <Picture
            pictureId={pictureId}
            imageStyle="realistic"
            size={PICTURE_SIZE}
          />
          <Text
            variant="label"
            maxScale={isStacked ? 1.25 : undefined}
            numberOfLines={1}
          >
            {t(`player.${id}`)}
          </Text>
        </Selectable>
      ))}
    </View>
  );
}

const createStyles = ({ colors, outline }) =>
  StyleSheet.create({
    controls: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      height: CHILD_TARGET_SIZE + 4,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
      ...outline,
    },
    stackedButton: {
      flexDirection: 'column',
      gap: 0,
      borderRadius: RADII.large,
    },
    disabled: { opacity: 0.4 },
  });
