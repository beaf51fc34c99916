import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { createPictureVisual } from '../../../../content/visuals';
import { getSegment, listVisibleOptions } from '../../../../domain/play';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { selectSettings } from '../../../../state/settings';
import ChoiceGrid from '../components/ChoiceGrid';
import PlayCard from './PlayCard';
import PlayScene from './PlayScene';
import { usePlay } from './usePlay';

const DONE_VISUAL = createPictureVisual('core_finished');
const SIDE_BY_SIDE_RATIO = 1.7;

/** Plays an `imitate` or `explore` activity. `ref` exposes `replay()` and `help()`. */
export default function OpenEndedStage({
  activity,
  level,
  randomSeed,
  completedItemCount,
  isPaused,
  isLiveModel,
  onItemStart,
  onItemComplete,
  ref,
}) {
  const { t } = useTranslation();
  const { choiceCount, imageStyle, register, waitSeconds } =
    useSelector(selectSettings);
  const [size, layoutProps] = useLayoutSize();
  const [play] = useState(() =>
    activity.createPlay({
      level,
      choiceCount,
      imageStyle,
      randomSeed,
      register,
    }),
  );
  const { state, activeStep, dispatch } = usePlay(play, {
    completedItemCount,
    isPaused,
    isLiveModel,
    waitSeconds,
    onItemComplete,
  });

  const replayCues = () => dispatch({ type: 'replay' });
  useImperativeHandle(ref, () => ({
    replay: replayCues,
    help: () => dispatch({ type: 'help' }),
  }));

  const options = listVisibleOptions(state);
  const segment = getSegment(state);
  const isLocked = segment !== null && !play.isInterruptible;
  // Audio pauses the scan, so during a response only the first scan step is sure to be reachable.
  const isStopScannedFirst = isLocked && activity.kind === 'explore';
  const isSideBySide =
    size !== null && size.width / size.height >= SIDE_BY_SIDE_RATIO;
  const isAdultSpeaking =
    isLiveModel && segment?.cues?.some(cue => cue.isModel);

  function selectOption(index) {
    onItemStart(state.completedItemCount);
    dispatch({ type: 'select', index });
  }

  function getChoiceStatus(index) {
    if (state.isNamingOptions && index === activeStep) {
      return 'pointed';
    }
    return isLocked && options[index].id !== state.selectedOptionId
      ? 'dimmed'
      : 'plain';
  }

  return (
    <View
      {...layoutProps}
      style={[styles.stage, isSideBySide && styles.sideBySide]}
    >
      <PlayCard
        text={
          isAdultSpeaking
            ? t('openEnded.liveModelPrompt', { utterance: state.text })
            : state.text
        }
        canShowOtherOptions={
          !isLocked && state.turn.options.length > options.length
        }
        isStopScannedFirst={isStopScannedFirst}
        onReplay={replayCues}
        onStop={() => dispatch({ type: 'stop' })}
        onShowOtherOptions={() => dispatch({ type: 'showNextPage' })}
        style={styles.card}
      >
        <PlayScene
          scene={state.scene}
          imageStyle={state.turn.sceneImageStyle}
          activeStep={state.isNamingOptions ? null : activeStep}
          isPaused={isPaused}
        />
      </PlayCard>
      {segment?.isChildTurn ? (
        <ChoiceGrid
          choices={[
            { id: 'done', label: t('openEnded.done'), visual: DONE_VISUAL },
          ]}
          imageStyle="drawing"
          disabled={isPaused}
          onSelect={() => dispatch({ type: 'finishSegment' })}
        />
      ) : (
        <ChoiceGrid
          choices={options}
          imageStyle={state.turn.imageStyle}
          disabled={isPaused || isLocked}
          getStatus={getChoiceStatus}
          onSelect={selectOption}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: 10 },
  sideBySide: { flexDirection: 'row' },
  card: { flex: 1.3 },
});
