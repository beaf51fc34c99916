import { renderHook } from '@testing-library/react-native';
import { SOUNDS } from '../../src/assets/sounds';
import { useCuePlayer } from '../../src/hooks/useCuePlayer';
import { ServicesContext } from '../../src/hooks/useServices';
import { createSoundService } from '../../src/services/sound';
import { createSpeechService } from '../../src/services/speech';
import { createFakeSound } from '../fakes/sound';
import { createFakeSpeech } from '../fakes/speech';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderCuePlayer(speechOptions) {
  const device = {
    speech: createFakeSpeech(speechOptions),
    sound: createFakeSound(),
  };
  const services = {
    speech: createSpeechService(device.speech),
    sound: createSoundService(device.sound),
  };
  await services.speech.refreshVoices();
  const { result, unmount } = renderHook(useCuePlayer, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  return { ...result.current, device, services, unmount };
}

it('starts the first utterance synchronously', async () => {
  const { playCues, services } = await renderCuePlayer();

  playCues([{ speech: '사과' }]);

  expect(services.speech.getState().text).toBe('사과');
});

it('waits for a pause before the next cue', async () => {
  const { playCues, device } = await renderCuePlayer();

  const playback = playCues([
    { speech: '하나' },
    { pauseMs: 1000 },
    { speech: '둘' },
  ]);
  await jest.advanceTimersByTimeAsync(999);
  expect(device.speech.spokenTexts).toEqual(['하나']);
  await jest.advanceTimersByTimeAsync(1);

  expect([await playback, device.speech.spokenTexts]).toEqual([
    'finished',
    ['하나', '둘'],
  ]);
});

it('reports each step, between -1 and null', async () => {
  const { playCues } = await renderCuePlayer();
  const steps = [];

  await playCues(
    [
      { speech: '하나', step: 0 },
      { speech: '둘', step: 1 },
      { speech: '몇 개?' },
    ],
    {
      onStep: step => steps.push(step),
    },
  );

  expect(steps).toEqual([-1, 0, 1, null]);
});

it('drops the remaining cues when new ones start', async () => {
  const { playCues, device } = await renderCuePlayer();
  const first = playCues([{ pauseMs: 1000 }, { speech: '하나' }]);

  await playCues([{ speech: '맞았어요' }]);
  await jest.advanceTimersByTimeAsync(1000);

  expect([await first, device.speech.spokenTexts]).toEqual([
    'interrupted',
    ['맞았어요'],
  ]);
});

it('still plays sounds without a voice, and reports missing audio', async () => {
  const { playCues, device } = await renderCuePlayer({ voices: [] });

  const status = await playCues([{ speech: '누구일까요?' }, { sound: 'dog' }]);

  expect([status, device.sound.playedSources]).toEqual([
    'missing',
    [SOUNDS.dog],
  ]);
});

it('cuts a sound off at maxDurationMs and goes on', async () => {
  const { playCues, device } = await renderCuePlayer();
  device.sound.isAutoFinishing = false;

  const playback = playCues([
    { sound: 'rain', maxDurationMs: 5000 },
    { speech: '무슨 소리일까요?' },
  ]);
  await jest.advanceTimersByTimeAsync(5000);

  expect([await playback, device.speech.spokenTexts]).toEqual([
    'finished',
    ['무슨 소리일까요?'],
  ]);
});

it('stops a background sound with its utterance', async () => {
  const { playCues, services } = await renderCuePlayer();

  await playCues([{ speech: '사과', backgroundSound: 'rain' }]);

  expect(services.sound.getState().isPlaying).toBe(false);
});

it('stops its own speech on unmount', async () => {
  const { playCues, services, unmount } = await renderCuePlayer({
    isAutoFinishing: false,
  });
  playCues([{ speech: '사과' }]);

  unmount();

  expect(services.speech.getState().isSpeaking).toBe(false);
});

it("leaves the next screen's speech playing on unmount", async () => {
  const { playCues, services, unmount } = await renderCuePlayer({
    isAutoFinishing: false,
  });
  playCues([{ speech: '사과' }]);
  services.speech.speak('오늘');

  unmount();

  expect(services.speech.getState().text).toBe('오늘');
});
