import { screen } from '@testing-library/react-native';
import { SOUNDS } from '../../../../src/assets/sounds';
import {
  advanceTime,
  getCompletedCount,
  openPlayer,
} from '../../../support/playerDriver';
import {
  findText,
  pressControl,
  selectTarget,
} from '../../../support/renderApp';

const MODEL_DURATION_MS = 3000;

const listChoiceLabels = () =>
  screen.getAllByTestId('choice').map(choice => choice.props['aria-label']);

/** Selects the first tile of an imitation activity, waits for the child's turn and returns the tile's label. */
async function startChildTurn() {
  const [label] = listChoiceLabels();
  await selectTarget(label);
  await advanceTime(MODEL_DURATION_MS);
  return label;
}

describe('imitation', () => {
  const openImitation = settings =>
    openPlayer({ activityId: 'speech-word', settings });

  it("speaks the model twice before the child's turn", async () => {
    const { device } = await openImitation();

    const label = await startChildTurn();

    expect(device.speech.spokenTexts.slice(-3)).toEqual([
      label,
      label,
      '네 차례',
    ]);
  });

  it('completes the item on 했어요', async () => {
    await openImitation();
    await startChildTurn();

    await selectTarget('했어요');

    expect(getCompletedCount()).toBe(1);
  });

  it('closes with the same words when waitSeconds runs out', async () => {
    await openImitation({ waitSeconds: 3 });
    await startChildTurn();

    await advanceTime(3000);

    expect(await findText('같이 해 봤어요')).toBeOnTheScreen();
  });

  it("stores an adult's observation on the run", async () => {
    const { listHistory } = await openImitation({ parentMode: true });
    await startChildTurn();

    await pressControl('비슷해요');

    const [run] = await listHistory('activityRuns');
    expect(run.speechObservations).toEqual([
      { itemIndex: 0, observation: 'approximate' },
    ]);
  });

  it('leaves the model to the adult after 직접 들려주기', async () => {
    const { device } = await openImitation({ parentMode: true });
    await pressControl('직접 들려주기');

    const label = await startChildTurn();

    expect(device.speech.spokenTexts).not.toContain(label);
  });

  it('offers no observation buttons to a child who plays alone', async () => {
    await openImitation();

    expect(screen.queryByRole('button', { name: '비슷해요' })).toBeNull();
  });
});

describe('exploration', () => {
  it('shows the next options on 다른 그림', async () => {
    await openPlayer({
      activityId: 'sensory-my-feeling',
      settings: { choiceCount: 2 },
    });

    await selectTarget('다른 그림');

    expect(listChoiceLabels()).toEqual(['화나요', '무서워요']);
  });

  it('ends an ambient sound on 그만', async () => {
    const { device } = await openPlayer({
      activityId: 'sensory-calm',
      settings: { choiceCount: 5 },
    });
    await selectTarget('물고기');

    await selectTarget('그만');

    expect(device.sound.releasedSources).toEqual([SOUNDS.waves]);
  });

  it('keeps playing after the fifth item and writes no trial', async () => {
    const { listHistory } = await openPlayer({ activityId: 'aac-more-stop' });

    for (let count = 0; count < 6; count += 1) {
      await selectTarget('더');
    }

    const [run] = await listHistory('activityRuns');
    expect([run.completedItemCount, await listHistory('trials')]).toEqual([
      6,
      [],
    ]);
  });
});
