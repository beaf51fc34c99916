import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChildNavigation } from '../../hooks/useChildNavigation';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { ROUTES } from '../../navigation/routeNames';
import { CHILD_TARGET_SIZE, PAGE_MARGIN } from '../../theme';
import ChildHeader from './ChildHeader';
import ChildScreen from './ChildScreen';
import RoundButton from './RoundButton';

const GAP = 12;
const HEADER_CONTROLS_WIDTH = 300;

/**
 * A child screen with no tabs or navigation bar: a header with Back and Talk, the stage that
 * `renderStage({width, height})` draws, and a row of `controls`, which a short window has in
 * its header. Talk returns to this screen.
 */
export default function FocusScreen({
  title,
  isTyped,
  hasBackButton = true,
  backgroundColor,
  renderStage,
  controls,
}) {
  const { t } = useTranslation();
  const { openScreen } = useChildNavigation();
  const [size, layoutProps] = useLayoutSize();
  const hasHeaderControls = useIsShortWindow() && Boolean(controls);
  const talkLabel = t('common.sections.talk');
  return (
    <ChildScreen backgroundColor={backgroundColor}>
      <ChildHeader
        title={title}
        isTyped={isTyped}
        hasBackButton={hasBackButton}
        accessoryWidth={
          CHILD_TARGET_SIZE +
          (hasHeaderControls ? HEADER_CONTROLS_WIDTH + GAP : 0)
        }
        accessory={
          <>
            {hasHeaderControls && (
              <View style={[styles.controls, styles.headerControls]}>
                {controls}
              </View>
            )}
            <RoundButton
              label={talkLabel}
              pictureId="talk"
              scanGroup="controls"
              onSelect={() =>
                openScreen(ROUTES.quickTalk, talkLabel, { hasBackButton: true })
              }
            />
          </>
        }
      />
      <View style={styles.body}>
        <View style={styles.stage} {...layoutProps}>
          {size && (
            <View style={StyleSheet.absoluteFill}>{renderStage(size)}</View>
          )}
        </View>
        {controls && !hasHeaderControls && (
          <View style={styles.controls}>{controls}</View>
        )}
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    paddingBottom: 12,
  },
  stage: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    width: '100%',
    maxWidth: 520,
  },
  headerControls: { width: HEADER_CONTROLS_WIDTH },
});
