import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAwake } from '../../../../hooks/useKeepAwake';
import OpenEndedStage from '../openEnded';
import SpeechControls from '../openEnded/SpeechControls';
import AdultBar from './AdultBar';
import PlayerFrame from './PlayerFrame';

/** A run with no trials. The child may play past the fifth item, and gets the stamp on leaving. */
export default function OpenEndedRun({ context, isPaused, onLeave }) {
  const { t } = useTranslation();
  const { activity, run, supportMode, recorder } = context;
  const stageRef = useRef(null);
  const [completedItemCount, setCompletedItemCount] = useState(
    run.completedItemCount,
  );
  const [attemptedItemIndex, setAttemptedItemIndex] = useState(null);
  const [isLiveModel, setIsLiveModel] = useState(false);
  const completeItem = useCallback(
    () => setCompletedItemCount(recorder.completeItem()),
    [recorder],
  );
  useKeepAwake('player', !isPaused);

  const line =
    supportMode === 'guide'
      ? activity.guide.script[0]
      : t('player.adultBar.openEnded');
  return (
    <PlayerFrame
      areaId={activity.area}
      completedCount={completedItemCount}
      onHome={onLeave}
      onHelp={() => stageRef.current.help()}
      adultBar={
        supportMode !== 'solo' && (
          <AdultBar supportMode={supportMode} line={line}>
            {activity.kind === 'imitate' && (
              <SpeechControls
                itemIndex={attemptedItemIndex}
                isLiveModel={isLiveModel}
                onLiveModelChange={setIsLiveModel}
                onObservation={recorder.saveObservation}
              />
            )}
          </AdultBar>
        )
      }
    >
      <OpenEndedStage
        ref={stageRef}
        activity={activity}
        level={run.level}
        randomSeed={run.randomSeed}
        completedItemCount={completedItemCount}
        isPaused={isPaused}
        isLiveModel={isLiveModel}
        onItemStart={setAttemptedItemIndex}
        onItemComplete={completeItem}
      />
    </PlayerFrame>
  );
}
