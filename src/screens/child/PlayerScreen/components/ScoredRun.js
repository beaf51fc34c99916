import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ChildMessage from '../../../../components/child/ChildMessage';
import RoundButton from '../../../../components/child/RoundButton';
import { TrialEvent } from '../../../../domain/trial';
import { Phase } from '../../../../domain/trialState';
import { useKeepAwake } from '../../../../hooks/useKeepAwake';
import { useVoiceStatus } from '../../../../hooks/useSpeechState';
import { useTrial } from '../hooks/useTrial';
import PlayerFrame from './PlayerFrame';
import TrialAdultBar from './TrialAdultBar';
import TrialStage from './TrialStage';

const RESUME_BUTTON_SIZE = 104;

export default function ScoredRun({ context, isPaused, onLeave }) {
  const { t } = useTranslation();
  const { activity, settings, supportMode } = context;
  const hasVoice = useVoiceStatus() !== 'missing';
  const { state, activeStep, sendEvent } = useTrial(context, {
    isPaused,
    hasVoice,
  });
  const isUnattended = state.phase === Phase.UNATTENDED;
  const isFinished = state.phase === Phase.FINISHED;
  useKeepAwake('player', !isPaused && !isUnattended);

  useEffect(() => {
    if (isFinished) {
      onLeave();
    }
  }, [isFinished, onLeave]);

  return (
    <PlayerFrame
      areaId={activity.area}
      completedCount={state.completedItemCount}
      onHome={onLeave}
      onHelp={
        isUnattended ? undefined : () => sendEvent({ type: TrialEvent.HELP })
      }
      adultBar={
        supportMode !== 'solo' && (
          <TrialAdultBar
            supportMode={supportMode}
            script={activity.guide.script}
            state={state}
            sendEvent={sendEvent}
          />
        )
      }
    >
      {isUnattended ? (
        <ChildMessage
          pictureId="hourglass"
          message={t('player.unattended.message', {
            context: settings.register,
          })}
        >
          <RoundButton
            label={t('player.unattended.resume')}
            icon="play"
            variant="primary"
            size={RESUME_BUTTON_SIZE}
            onSelect={() => sendEvent({ type: TrialEvent.CONTINUE })}
          />
        </ChildMessage>
      ) : (
        <TrialStage
          state={state}
          activeStep={activeStep}
          sendEvent={sendEvent}
        />
      )}
    </PlayerFrame>
  );
}
