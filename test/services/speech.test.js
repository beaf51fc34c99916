import { createSpeechService } from '../../src/services/speech';
import { createFakeSpeech, KOREAN_VOICE } from '../fakes/speech';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const createVoice = fields => ({ ...KOREAN_VOICE, ...fields });

async function createSpeech(options) {
  const device = createFakeSpeech(options);
  const speech = createSpeechService(device);
  await flushPromises();
  return { device, speech };
}

async function startSpeaking(text) {
  const { device, speech } = await createSpeech({ isAutoFinishing: false });
  const result = speech.speak(text);
  await flushPromises();
  return { device, speech, result };
}

describe('voice selection', () => {
  it('chooses the offline Korean voice with the highest quality', async () => {
    const { device } = await createSpeech({
      voices: [
        createVoice({ id: 'compact', quality: 300 }),
        createVoice({ id: 'enhanced', language: 'kor_KOR', quality: 500 }),
      ],
    });
    expect(device.voiceId).toBe('enhanced');
  });

  it('prefers the default voice to an Eloquence voice', async () => {
    const { device } = await createSpeech({
      voices: [
        createVoice({ id: 'com.apple.eloquence.ko-KR.Eddy' }),
        createVoice({ id: 'com.apple.voice.compact.ko-KR.Yuna' }),
      ],
    });
    expect(device.voiceId).toBe('com.apple.voice.compact.ko-KR.Yuna');
  });

  it.each([
    ['needs the network', { networkConnectionRequired: true }],
    ['is not installed', { notInstalled: true }],
    ['has a network id', { id: 'ko-kr-x-ism-network' }],
    ['has a language id', { id: 'ko-KR-language' }],
    ['is Konkani', { language: 'kok-IN' }],
  ])('never speaks with a voice that %s', async (_, fields) => {
    const { device, speech } = await createSpeech({
      voices: [createVoice(fields)],
    });
    expect(await speech.speak('사과')).toBe('noVoice');
    expect(device.spokenTexts).toEqual([]);
  });

  it('uses the fallback engine when the default one has no voice', async () => {
    const { speech } = await createSpeech({
      voices: [],
      fallbackVoices: [KOREAN_VOICE],
    });
    expect(speech.getState().voiceStatus).toBe('ready');
  });

  it('reports a missing voice when the engine refuses to start', async () => {
    const { device, speech } = await createSpeech();
    device.listVoices = () => Promise.reject(new Error('no_engine'));
    expect(await speech.refreshVoices()).toBe('missing');
  });

  it('finds a voice that is installed later', async () => {
    const { device, speech } = await createSpeech({ voices: [] });
    await device.setVoices([KOREAN_VOICE]);
    expect(await speech.speak('사과')).toBe('finished');
  });

  it('publishes the text that it could not speak', async () => {
    const { speech } = await createSpeech({ voices: [] });
    await speech.speak('사과');
    expect(speech.getState()).toEqual({
      voiceStatus: 'missing',
      isSpeaking: false,
      text: '사과',
    });
  });
});

describe('speaking', () => {
  it('waits for the voice check before the first utterance', async () => {
    const speech = createSpeechService(createFakeSpeech());
    expect(await speech.speak('안녕')).toBe('finished');
  });

  it('calls an idle engine synchronously', async () => {
    const { device, speech } = await createSpeech();
    await speech.speak('하나');
    await flushPromises();
    speech.speak('둘');
    expect(device.spokenTexts).toEqual(['하나', '둘']);
  });

  it('publishes the text while it is spoken', async () => {
    const { speech } = await startSpeaking('사과');
    expect(speech.getState()).toMatchObject({ isSpeaking: true, text: '사과' });
  });

  it('interrupts the current utterance with a new one', async () => {
    const { device, speech, result } = await startSpeaking('사과');
    speech.speak('바나나');
    await flushPromises();
    expect(await result).toBe('interrupted');
    expect(device.stopCount).toBe(1);
    expect(speech.getState().text).toBe('바나나');
  });

  it('skips an utterance that is replaced before it starts', async () => {
    const { device, speech } = await startSpeaking('하나');
    speech.speak('둘');
    speech.speak('셋');
    await flushPromises();
    expect(device.spokenTexts).toEqual(['하나', '셋']);
  });

  it('silences the engine on stop', async () => {
    const { device, speech, result } = await startSpeaking('사과');
    speech.stop();
    expect(await result).toBe('interrupted');
    expect(device.stopCount).toBe(1);
    expect(speech.getState().isSpeaking).toBe(false);
  });

  it('fails an utterance whose end is never reported', async () => {
    const { result } = await startSpeaking('사과');
    await jest.runOnlyPendingTimersAsync();
    expect(await result).toBe('failed');
  });

  it('resolves to failed when the engine rejects the text', async () => {
    const { device, speech } = await createSpeech();
    device.speak = () => Promise.reject(new Error('synthesis_error'));
    expect(await speech.speak('사과')).toBe('failed');
  });

  it('lists the voices again after an error', async () => {
    const { device, speech } = await startSpeaking('사과');
    device.listVoices = async () => [];
    device.finishUtterance('failed');
    await flushPromises();
    expect(speech.getState().voiceStatus).toBe('missing');
  });

  it.each([
    ['normal', false, 0.5],
    ['normal', true, 0.4],
    ['slow', false, 0.4],
    ['fast', false, 0.56],
  ])(
    'maps the %s rate with isSlow %s to %d',
    async (rate, isSlow, expected) => {
      const { device, speech } = await createSpeech();
      speech.setRate(rate);
      await speech.speak('사과', { isSlow });
      expect(device.rate).toBe(expected);
    },
  );
});
