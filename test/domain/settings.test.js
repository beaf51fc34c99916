import {
  applySettingsPatch,
  DEFAULT_SETTINGS,
} from '../../src/domain/settings';

describe('applySettingsPatch', () => {
  it("rounds a slider's value and clamps it to its range", () => {
    const patch = { textScale: 149.99, choiceCount: 9, waitSeconds: 0 };

    expect(applySettingsPatch(DEFAULT_SETTINGS, patch)).toMatchObject({
      textScale: 150,
      choiceCount: 5,
      waitSeconds: 3,
    });
  });

  it.each([
    ['access', 'eyeGaze'],
    ['choiceCount', NaN],
    ['highContrast', 'yes'],
    ['mediaConsent', true],
    ['unknownName', 1],
  ])('throws when %s is set to %s', (name, value) => {
    expect(() =>
      applySettingsPatch(DEFAULT_SETTINGS, { [name]: value }),
    ).toThrow(`Setting ${name} cannot be set`);
  });
});
