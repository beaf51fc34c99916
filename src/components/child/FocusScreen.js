import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChildNavigation } from '../../hooks/useChildNavigation';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { ROUTES } from '../../navigation/routeNames';
import { PAGE_MARGIN } from '../../theme';
import ChildHeader from './ChildHeader';
import ChildScreen from './ChildScreen';
import RoundButton from './RoundButton';

/**
 * A child screen with no tabs or navigation bar: a header with Back and Talk, the stage that
 * `renderStage({width, height})` draws, and a row of `controls`. Talk returns to this screen.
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
  const talkLabel = t('common.sections.talk');
  return (
    <ChildScreen backgroundColor={backgroundColor}>
      <ChildHeader
        title={title}
        isTyped={isTyped}
        hasBackButton={hasBackButton}
        accessory={
          <RoundButton
            label={talkLabel}
            pictureId="talk"
            scanGroup="controls"
            onSelect={() =>
              openScreen(ROUTES.quickTalk, talkLabel, { isFromPlayer: true })
            }
          />
        }
      />
      <View style={styles.body}>
        <View style={styles.stage} {...layoutProps}>
          {size && (
            <View style={StyleSheet.absoluteFill}>{renderStage(size)}</View>
          )}
        </View>
        {controls && <View style={styles.controls}>{controls}</View>}
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: 12,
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
    gap: 12,
    width: '100%',
    maxWidth: 520,
  },
});
