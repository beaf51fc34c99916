import { useTranslation } from 'react-i18next';
import { TrialEvent } from '../../../../domain/trial';
import { Phase } from '../../../../domain/trialState';
import AdultBar from './AdultBar';

/** The adult bar of a scored run. It knows the prompt level and the outcome, never the answer. */
export default function TrialAdultBar({
  supportMode,
  script,
  state,
  sendEvent,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: 'player.adultBar' });
  const { phase, promptLevel, isWaiting, results, itemIndex } = state;

  function getLine() {
    if (isWaiting) {
      return t('waiting');
    }
    if (phase === Phase.FEEDBACK || phase === Phase.UNATTENDED) {
      return t(results[itemIndex].outcome);
    }
    return supportMode === 'guide'
      ? script[promptLevel]
      : t(`coaching.${promptLevel}`);
  }

  const actions = [
    {
      id: 'assist',
      icon: 'hand-left',
      onPress: () => sendEvent({ type: TrialEvent.ADULT_ASSIST }),
    },
    {
      id: isWaiting ? 'endWait' : 'wait',
      icon: isWaiting ? 'play' : 'pause',
      isActive: isWaiting,
      onPress: () => sendEvent({ type: TrialEvent.ADULT_TOGGLE_WAIT }),
    },
    {
      id: 'void',
      icon: 'arrow-undo',
      onPress: () => sendEvent({ type: TrialEvent.ADULT_VOID }),
    },
  ];
  return (
    <AdultBar supportMode={supportMode} line={getLine()} actions={actions} />
  );
}
