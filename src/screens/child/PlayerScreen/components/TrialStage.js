import { TrialEvent } from '../../../../domain/trial';
import {
  getChoiceStatus,
  getCurrentItem,
  isChoiceSelectable,
  isSampleHidden,
  Phase,
  PromptLevel,
} from '../../../../domain/trialState';
import ChoiceGrid from './ChoiceGrid';
import InstructionCard from './InstructionCard';
import StageLayout from './StageLayout';

/** The current item of a scored run. */
export default function TrialStage({ state, activeStep, sendEvent }) {
  const { instruction, sample, choices, imageStyle } = getCurrentItem(state);
  return (
    <StageLayout
      hasSample={sample !== null}
      renderCard={size => (
        <InstructionCard
          text={instruction.text}
          sample={sample}
          imageStyle={imageStyle}
          activeStep={activeStep}
          isHighlighted={
            state.phase === Phase.RESPOND &&
            state.promptLevel === PromptLevel.REPEAT
          }
          isSampleHidden={isSampleHidden(state)}
          onReplay={() => sendEvent({ type: TrialEvent.REPLAY })}
          style={size}
        />
      )}
    >
      <ChoiceGrid
        choices={choices}
        imageStyle={imageStyle}
        getStatus={choiceIndex => getChoiceStatus(state, choiceIndex)}
        isSelectable={choiceIndex => isChoiceSelectable(state, choiceIndex)}
        onSelect={choiceIndex =>
          sendEvent({ type: TrialEvent.SELECT, choiceIndex })
        }
      />
    </StageLayout>
  );
}
