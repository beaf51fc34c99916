import { DEFAULT_CONSENT } from './consent';

export const SETTINGS_ID = 'settings';

export const DEFAULT_SETTINGS = {
  choiceCount: 3,
  waitSeconds: 10,
  imageStyle: 'realistic',
  textScale: 100,
  highContrast: false,
  access: 'touch',
  scanIntervalMs: 2000,
  dwellMs: 1000,
  parentMode: false,
  speechRate: 'normal',
  register: 'polite',
  quietCelebration: false,
  ...DEFAULT_CONSENT,
};

export const SETTING_RANGES = {
  choiceCount: { min: 2, max: 5, step: 1 },
  waitSeconds: { min: 3, max: 30, step: 1 },
  textScale: { min: 100, max: 200, step: 10 },
  scanIntervalMs: { min: 500, max: 5000, step: 100 },
  dwellMs: { min: 500, max: 3000, step: 100 },
};

export const SETTING_OPTIONS = {
  imageStyle: ['photo', 'realistic', 'drawing'],
  access: ['touch', 'longPress', 'switchScan', 'dwell'],
  speechRate: ['slow', 'normal', 'fast'],
  register: ['polite', 'casual'],
};

function normalizeSetting(name, value) {
  const range = SETTING_RANGES[name];
  if (range && Number.isFinite(value)) {
    return Math.min(range.max, Math.max(range.min, Math.round(value)));
  }
  const isFlag =
    typeof DEFAULT_SETTINGS[name] === 'boolean' && !(name in DEFAULT_CONSENT);
  const options = isFlag ? [true, false] : SETTING_OPTIONS[name];
  if (options?.includes(value)) return value;
  throw new RangeError(`Setting ${name} cannot be set to ${value}.`);
}

/** Clamps numbers to their range. Throws on any other invalid value, and on consent fields. */
export function applySettingsPatch(settings, patch) {
  const entries = Object.entries(patch).map(([name, value]) => [
    name,
    normalizeSetting(name, value),
  ]);
  return { ...settings, ...Object.fromEntries(entries) };
}

/** The record of a student whose settings were never saved. Every edit is newer. */
export function createDefaultSettingsRecord(studentId) {
  return {
    ...DEFAULT_SETTINGS,
    id: SETTINGS_ID,
    studentId,
    updatedAt: new Date(0).toISOString(),
    deletedAt: null,
  };
}
