import { screen } from '@testing-library/react-native';
import { SOUNDS } from '../../../../src/assets/sounds';
import { advanceTime, openPlayer } from '../../../support/playerDriver';
import { findText, selectTarget } from '../../../support/renderApp';

it('renders the hand and the dimmed choices of the last prompt level', async () => {
  await openPlayer({ settings: { parentMode: true } });

  for (let count = 0; count < 3; count += 1) {
    await selectTarget('도와주세요');
  }

  expect(screen.getByTestId('pointing-hand')).toBeOnTheScreen();
  expect(
    screen
      .getAllByTestId('choice')
      .filter(choice => choice.props['aria-disabled']),
  ).toHaveLength(2);
});

it('celebrates with a sound and returns to a stamped Today by itself', async () => {
  const { device, finishRun } = await openPlayer();

  await finishRun();
  expect(await findText('끝까지 했어요!')).toBeOnTheScreen();
  await advanceTime(6000);

  expect(device.sound.playedSources).toEqual([SOUNDS.task_complete]);
  expect(
    screen.getByRole('button', { name: /도장 받았어요/ }),
  ).toBeOnTheScreen();
});
