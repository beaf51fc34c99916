import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeSpeech } from '../../../fakes/speech';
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

const SHORT_WAIT = { waitSeconds: 3 };
const UNANSWERED_TRIAL_MS = 13_000;

const isPrompting = () => screen.queryByTestId('sample-highlight') !== null;

function changeAppState(status) {
  return act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener(status)),
  );
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('speech', () => {
  it('starts the feedback inside the selection, before the screen renders', async () => {
    const { items, services } = await openPlayer({
      activityId: 'language-noun',
    });
    const { choices, correctIndex, answerText } = items[0];
    const choice = screen.getByRole('button', {
      name: choices[correctIndex].label,
    });

    await act(async () => {
      choice.props.onAccessibilityAction();

      expect(services.speech.getState().text).toContain(
        `맞았어요! ${answerText}`,
      );
      expect(getCompletedCount()).toBe(0);
    });
  });

  it('prompts in the casual register', async () => {
    const { device } = await openPlayer({ settings: { register: 'casual' } });

    await selectTarget('도와주세요');
    await selectTarget('도와주세요');

    expect(device.speech.spokenTexts.at(-1)).toBe('여기를 봐.');
  });

  it('plays no sound in a quiet celebration', async () => {
    const { device, finishRun } = await openPlayer({
      settings: { quietCelebration: true },
    });

    await finishRun();

    expect([
      device.sound.playedSources,
      device.speech.spokenTexts.at(-1),
    ]).toEqual([[], '끝까지 했어요!']);
  });
});

describe('response timer', () => {
  it('prompts after waitSeconds', async () => {
    await openPlayer({ settings: SHORT_WAIT });

    await advanceTime(2000);
    expect(isPrompting()).toBe(false);
    await advanceTime(1000);
    expect(isPrompting()).toBe(true);
  });

  it('lets the scan reach the last of five choices and come round again', async () => {
    await openPlayer({
      settings: {
        ...SHORT_WAIT,
        access: 'switchScan',
        choiceCount: 5,
        scanIntervalMs: 1000,
      },
    });

    await advanceTime(11_000);
    expect(isPrompting()).toBe(false);
    await advanceTime(1500);
    expect(isPrompting()).toBe(true);
  });

  it('stops in the background and repeats the instruction on return', async () => {
    const { device, items } = await openPlayer({ settings: SHORT_WAIT });

    await changeAppState('background');
    await advanceTime(5000);
    await changeAppState('active');

    expect(isPrompting()).toBe(false);
    expect(
      device.speech.spokenTexts.filter(
        text => text === items[0].instruction.cues[0].speech,
      ),
    ).toHaveLength(2);
  });
});

describe('unattended device', () => {
  it('stores two trials, then lets the display sleep', async () => {
    const { device, listHistory } = await openPlayer({ settings: SHORT_WAIT });
    expect([...device.keepAwake.activeTags]).toEqual(['player']);

    await advanceTime(3 * UNANSWERED_TRIAL_MS);

    expect((await listHistory('trials')).map(trial => trial.outcome)).toEqual([
      'noResponse',
      'noResponse',
    ]);
    expect([...device.keepAwake.activeTags]).toEqual([]);
  });

  it('continues with the third item from the resume button', async () => {
    const { items } = await openPlayer({ settings: SHORT_WAIT });
    await advanceTime(2 * UNANSWERED_TRIAL_MS + 1000);

    await selectTarget('이어서 하기');

    expect(
      screen.getAllByTestId('choice').map(choice => choice.props['aria-label']),
    ).toEqual(items[2].choices.map(choice => choice.label));
  });
});

describe('no Korean voice', () => {
  const openWithoutVoice = () =>
    openPlayer({
      activityId: 'language-noun',
      settings: SHORT_WAIT,
      deviceOverrides: { speech: createFakeSpeech({ voices: [] }) },
    });

  it("shows the adult's install note and never times out", async () => {
    await openWithoutVoice();

    await advanceTime(5000);

    expect(await findText(/한국어 음성이 없어요/)).toBeOnTheScreen();
    expect(isPrompting()).toBe(false);
  });

  it('flags a listening trial as missing its audio', async () => {
    const { selectAnswer, listHistory } = await openWithoutVoice();

    await selectAnswer();

    expect(await listHistory('trials')).toMatchObject([
      { isAudioMissing: true },
    ]);
  });
});

describe('adult bar', () => {
  it('is absent in solo use', async () => {
    await openPlayer();

    expect(screen.queryByRole('button', { name: '도와줬어요' })).toBeNull();
  });

  it('corrects the stored trial instead of adding one', async () => {
    const { selectAnswer, listHistory } = await openPlayer({
      settings: { parentMode: true },
    });
    await selectAnswer();

    await pressControl('도와줬어요');

    expect(await listHistory('trials')).toMatchObject([
      { outcome: 'assisted', supportMode: 'parent' },
    ]);
  });

  it('shows the coaching line of the prompt level', async () => {
    await openPlayer({ settings: { parentMode: true } });

    await pressControl('도와줬어요');

    expect(await findText(/다시 해 볼까/)).toBeOnTheScreen();
  });
});

describe('open-ended run', () => {
  async function playItems(itemCount) {
    const player = await openPlayer({ activityId: 'sensory-cause-effect' });
    for (let count = 0; count < itemCount; count += 1) {
      await selectTarget(
        screen.getAllByTestId('choice')[0].props['aria-label'],
      );
      await advanceTime(3000);
    }
    return player;
  }

  it('goes on past the fifth item and writes no trials', async () => {
    const { listHistory } = await playItems(6);

    expect(await listHistory('activityRuns')).toMatchObject([
      { completedItemCount: 6, endedAt: null },
    ]);
    expect(await listHistory('trials')).toEqual([]);
  });

  it.each([
    [4, false],
    [5, true],
  ])(
    'on leaving after %i items, shows the stamp: %s',
    async (itemCount, expected) => {
      await playItems(itemCount);

      await selectTarget('처음으로');

      expect(screen.queryByTestId('celebration-stamp') !== null).toBe(expected);
    },
  );
});

it('hides the labels of face-down recall choices', async () => {
  await openPlayer({ activityId: 'visual-recall' });

  expect(screen.getAllByRole('button', { name: '뒤집힌 카드' })).toHaveLength(
    3,
  );
});

it('keeps the choices of a running activity when a sync changes the settings', async () => {
  const { server, student, services } = await openPlayer();
  const [settings] = server.listRecords('settings');
  server.addRecord('settings', {
    ...settings,
    studentId: student.id,
    choiceCount: 5,
    highContrast: true,
  });

  await act(() => services.sync.syncNow());

  expect(screen.getAllByTestId('choice')).toHaveLength(3);
});

it('returns to Today without a stamp from the home button', async () => {
  const { selectAnswer } = await openPlayer();
  await selectAnswer();

  await selectTarget('처음으로');

  expect(
    screen.getByRole('button', { name: '같은 그림 찾기' }),
  ).toBeOnTheScreen();
});
