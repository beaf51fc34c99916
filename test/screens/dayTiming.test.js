import { act, screen } from '@testing-library/react-native';
import { SOUNDS } from '../../src/assets/sounds';
import { createFakeSpeech } from '../fakes/speech';
import { startFakeClock } from '../support/fakeClock';
import { selectTarget } from '../support/renderApp';
import { renderDayTab } from '../support/renderDay';

const advanceTime = ms => act(async () => jest.advanceTimersByTime(ms));

describe('Timer', () => {
  it('starts with any number of minutes', async () => {
    await renderDayTab('타이머');
    startFakeClock();
    await selectTarget('5분 늘리기');
    await selectTarget('1분 줄이기');
    await selectTarget('시작');
    expect(screen.getByText('9:00')).toBeOnTheScreen();
  });

  it('stands still while it is paused', async () => {
    await renderDayTab('타이머');
    startFakeClock();
    await selectTarget('기다리기 1분');
    await advanceTime(2000);
    await selectTarget('잠깐 멈추기');
    await advanceTime(5000);
    await selectTarget('1분 더');
    expect(screen.getByText('1:58')).toBeOnTheScreen();
  });

  it('shows "next" on the navigation bar when it ends', async () => {
    await renderDayTab('타이머');
    startFakeClock();
    await selectTarget('기다리기 1분');
    await selectTarget('말하기');
    jest.setSystemTime(Date.now() + 60_000);
    await advanceTime(1000);
    expect(screen.getByRole('status')).toHaveTextContent('다음');
  });

  it('chimes without interrupting speech', async () => {
    const speech = createFakeSpeech({ isAutoFinishing: false });
    const { device } = await renderDayTab('타이머', {
      deviceOverrides: { speech },
    });
    startFakeClock();
    await selectTarget('기다리기 1분');
    jest.setSystemTime(Date.now() + 60_000);
    await advanceTime(1000);
    expect(device.sound.playedSources).toEqual([SOUNDS.timer_chime]);
    expect(speech.spokenTexts.at(-1)).toBe('1분, 시작!');
  });
});

describe('A guided break', () => {
  it.each([
    ['touch', 2],
    ['switchScan', 1],
  ])('with %s narrates %i of two breaths', async (access, expectedCount) => {
    const { device } = await renderDayTab('쉬기', { settings: { access } });
    startFakeClock();
    await selectTarget('숨 쉬기');
    for (const durationMs of [2500, 4000, 6000, 4000]) {
      await advanceTime(durationMs);
    }
    expect(
      device.speech.spokenTexts.filter(text => text === '후, 내쉬어요'),
    ).toHaveLength(expectedCount);
  });
});
