import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import Avatar from '../../../../components/Avatar';
import BeanPod from '../../../../components/child/BeanPod';
import ChildScreen from '../../../../components/child/ChildScreen';
import PopIn from '../../../../components/child/PopIn';
import RoundButton from '../../../../components/child/RoundButton';
import Stamp from '../../../../components/Stamp';
import { getArea } from '../../../../content/areas';
import { RUN_ITEM_COUNT } from '../../../../domain/runs';
import { useIsShortWindow } from '../../../../hooks/useIsShortWindow';
import { useVoiceStatus } from '../../../../hooks/useSpeechState';
import { useTheme } from '../../../../hooks/useTheme';
import { selectActiveStudent } from '../../../../state/account';
import { CHILD_TARGET_SIZE, PAGE_MARGIN } from '../../../../theme';
import NoVoiceNote from './NoVoiceNote';
import PlayerControls from './PlayerControls';

const TOP_BAR_GAP = 10;
const COMPACT_POD_WIDTH = 200;
const AVATAR_SIZE = 52;

/** Everything around the stage: home, progress, the child's controls and `adultBar`. */
export default function PlayerFrame({
  areaId,
  completedCount,
  adultBar,
  onHome,
  onHelp,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const student = useSelector(selectActiveStudent);
  const isVoiceMissing = useVoiceStatus() === 'missing';
  const dimensions = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = dimensions.width - insets.left - insets.right - 2 * PAGE_MARGIN;
  // A short window has its controls in the top bar.
  const isCompact = useIsShortWindow();
  const controlsWidth = isCompact
    ? width - CHILD_TARGET_SIZE - COMPACT_POD_WIDTH - 2 * TOP_BAR_GAP
    : width;
  const controls = <PlayerControls width={controlsWidth} onHelp={onHelp} />;
  return (
    <ChildScreen
      backgroundColor={colors.pageTints[getArea(areaId).tint]}
      footer={adultBar}
      hasCaption={false}
    >
      <View style={styles.frame}>
        <View style={styles.topBar}>
          <RoundButton
            label={t('player.home')}
            pictureId="house"
            scanGroup="controls"
            onSelect={onHome}
          >
            {completedCount >= RUN_ITEM_COUNT && (
              <PopIn style={styles.stamp}>
                <Stamp size={30} />
              </PopIn>
            )}
          </RoundButton>
          <BeanPod completedCount={completedCount} style={styles.pod} />
          {isCompact ? (
            controls
          ) : (
            <Avatar student={student} size={AVATAR_SIZE} />
          )}
        </View>
        {isVoiceMissing && <NoVoiceNote />}
        <View style={styles.stage}>{children}</View>
        {!isCompact && controls}
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 8,
    paddingBottom: 12,
  },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: TOP_BAR_GAP,
  },
  stamp: { position: 'absolute', right: -6, bottom: -6 },
  pod: { flex: 1, maxWidth: 320 },
  stage: { flex: 1, zIndex: 1 },
});
