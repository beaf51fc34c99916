import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import BackToPlayerButton from '../../../components/child/BackToPlayerButton';
import ChildMessage from '../../../components/child/ChildMessage';
import FocusScreen from '../../../components/child/FocusScreen';
import {
  BREAK_SCENES,
  OWN_BREAK_SCENE,
} from '../../../content/routines/breakScenes';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useStyles, useTheme } from '../../../hooks/useTheme';
import { selectScheduleItem } from '../../../state/schedule';
import { RADII } from '../../../theme';
import AmbientBreak from './components/AmbientBreak';
import GuidedBreak from './components/GuidedBreak';
import OwnBreak from './components/OwnBreak';

function getBreakComponent(scene) {
  if (scene === OWN_BREAK_SCENE) {
    return OwnBreak;
  }
  return scene.poses ? GuidedBreak : AmbientBreak;
}

/** One break, for as long as the child likes. `route.params` is `{itemId, isFromPlayer}`. */
export default function SensoryBreakScreen({ route }) {
  const { itemId, isFromPlayer } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isHighContrast } = useTheme();
  const item = useSelector(state => selectScheduleItem(state, itemId));
  const isActive = useIsScreenActive();
  useKeepAwake('break', isActive);

  function renderStage(size) {
    if (!item) {
      return <ChildMessage pictureId="couch" message={t('day.breaks.empty')} />;
    }
    const scene = BREAK_SCENES[item.builtInId] ?? OWN_BREAK_SCENE;
    const Break = getBreakComponent(scene);
    const skyColors = isHighContrast ? [scene.sky[0], scene.sky[0]] : scene.sky;
    return (
      <LinearGradient colors={skyColors} style={styles.stage}>
        <Break item={item} scene={scene} size={size} isActive={isActive} />
      </LinearGradient>
    );
  }

  return (
    <FocusScreen
      title={item?.label ?? t('common.tabs.breaks')}
      isTyped={item?.isTyped}
      renderStage={renderStage}
      controls={isFromPlayer && <BackToPlayerButton />}
    />
  );
}

const createStyles = ({ outline }) =>
  StyleSheet.create({
    stage: {
      flex: 1,
      borderRadius: RADII.large,
      overflow: 'hidden',
      ...outline,
    },
  });
