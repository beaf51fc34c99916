/** Synthesises the notes, tones, beats and effects of the activities into src/assets/sounds. */
const fs = require('node:fs');
const path = require('node:path');
const { SOUND_DIRECTORY } = require('./assets/paths');

const SAMPLE_RATE = 16000;
const PEAK_AMPLITUDE = 0.55;
const FADE_SECONDS = 0.006;
/** The C major scale from C5, which a phone's speaker reproduces better than C4. */
const SCALE_FREQUENCIES = [
  523.25, 587.33, 659.25, 698.46, 783.99, 880, 987.77, 1046.5,
];

const computeSine = cycles => Math.sin(2 * Math.PI * cycles);
const computeDecay = (time, rate) => (time < 0 ? 0 : Math.exp(-rate * time));
const computeSwell = (time, seconds) =>
  Math.sin((Math.PI * time) / seconds) ** 2;

/** Returns low-pass filtered noise. The generator is seeded, so that the output is reproducible. */
function createNoise(smoothing) {
  let seed = 1;
  let value = 0;
  return () => {
    seed = (seed * 48271) % 2147483647;
    value += (1 - smoothing) * (seed / 1073741823.5 - 1 - value);
    return value;
  };
}

function computeMalletTone(time, frequency) {
  return (
    computeSine(frequency * time) * computeDecay(time, 7) +
    0.25 * computeSine(frequency * 4 * time) * computeDecay(time, 28)
  );
}

/** A sine whose frequency moves exponentially from `startHz` to `endHz` at `rate` per second. */
function computeGlide(time, startHz, endHz, rate) {
  return computeSine(
    endHz * time + ((startHz - endHz) * (1 - computeDecay(time, rate))) / rate,
  );
}

function defineNoiseSound(seconds, smoothing, computeEnvelope) {
  const readNoise = createNoise(smoothing);
  return {
    seconds,
    computeSample: time => readNoise() * computeEnvelope(time),
  };
}

function defineBreath(startHz, endHz) {
  const seconds = 3.5;
  return {
    seconds,
    computeSample: time => {
      const cycles =
        startHz * time + ((endHz - startHz) * time ** 2) / (2 * seconds);
      return (
        (computeSine(cycles) + 0.3 * computeSine(cycles * 1.5)) *
        computeSwell(time, seconds)
      );
    },
    gain: 0.45,
  };
}

/** A steady tone for length discrimination. It does not decay, so that its end is audible. */
function defineSteadyTone(seconds, frequency) {
  return {
    seconds,
    computeSample: time =>
      computeSine(frequency * time) + 0.2 * computeSine(frequency * 2 * time),
    gain: 0.6,
  };
}

const tones = Object.entries({
  low: 392,
  middle: 523.25,
  high: 659.25,
}).flatMap(([pitch, frequency]) => [
  [`tone_${pitch}_short`, defineSteadyTone(0.2, frequency)],
  [`tone_${pitch}_long`, defineSteadyTone(1.2, frequency)],
]);

const notes = SCALE_FREQUENCIES.map((frequency, index) => [
  `note_${index + 1}`,
  { seconds: 0.42, computeSample: time => computeMalletTone(time, frequency) },
]);

const SOUND_DEFINITIONS = {
  ...Object.fromEntries(notes),
  ...Object.fromEntries(tones),
  bell_strike: {
    seconds: 0.5,
    computeSample: time =>
      (computeSine(1175 * time) + 0.4 * computeSine(3243 * time)) *
      computeDecay(time, 7),
  },
  door_knock: {
    seconds: 0.2,
    computeSample: time =>
      computeGlide(time, 900, 380, 120) * computeDecay(time, 38),
  },
  drum_low: {
    seconds: 0.5,
    computeSample: time =>
      computeGlide(time, 330, 170, 25) * computeDecay(time, 8),
  },
  drum_high: {
    seconds: 0.4,
    computeSample: time =>
      computeGlide(time, 520, 330, 35) * computeDecay(time, 13),
  },
  hand_clap: defineNoiseSound(0.25, 0.35, time =>
    [0, 0.012, 0.025].reduce(
      (sum, onset) => sum + computeDecay(time - onset, 45),
      0,
    ),
  ),
  pop: {
    seconds: 0.2,
    computeSample: time =>
      computeGlide(time, 300, 950, 30) * computeDecay(time, 26),
  },
  stamp: {
    seconds: 0.25,
    computeSample: time =>
      computeGlide(time, 480, 190, 45) * computeDecay(time, 22),
  },
  boing: {
    seconds: 0.7,
    computeSample: time =>
      computeSine(260 * time + 130 * time ** 2 + 0.9 * computeSine(11 * time)) *
      computeDecay(time, 5),
  },
  whoosh: {
    ...defineNoiseSound(0.9, 0.88, time => computeSwell(time, 0.9)),
    gain: 0.7,
  },
  sparkle: {
    seconds: 1,
    computeSample: time =>
      [0, 2, 4, 7].reduce(
        (sum, degree, index) =>
          sum +
          computeMalletTone(time - index * 0.11, SCALE_FREQUENCIES[degree]),
        0,
      ),
    gain: 0.8,
  },
  breath_in: defineBreath(294, 392),
  breath_out: defineBreath(392, 262),
};

function renderSamples({ seconds, computeSample, gain = 1 }) {
  const samples = Array.from(
    { length: Math.round(seconds * SAMPLE_RATE) },
    (_, index) => {
      const time = index / SAMPLE_RATE;
      const fade = Math.min(
        1,
        time / FADE_SECONDS,
        (seconds - time) / (FADE_SECONDS * 8),
      );
      return computeSample(time) * fade;
    },
  );
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return samples.map(sample => (sample / peak) * PEAK_AMPLITUDE * gain);
}

/** Encodes samples in -1..1 as 16-bit mono PCM. */
function encodeWav(samples) {
  const buffer = Buffer.alloc(44 + samples.length * 2);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16);
  buffer.writeUInt16LE(1, 20);
  buffer.writeUInt16LE(1, 22);
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * 2, 28);
  buffer.writeUInt16LE(2, 32);
  buffer.writeUInt16LE(16, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) =>
    buffer.writeInt16LE(Math.round(sample * 32767), 44 + index * 2),
  );
  return buffer;
}

for (const [soundId, definition] of Object.entries(SOUND_DEFINITIONS)) {
  fs.writeFileSync(
    path.join(SOUND_DIRECTORY, `${soundId}.wav`),
    encodeWav(renderSamples(definition)),
  );
}
