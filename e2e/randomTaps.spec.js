import { createRandom } from '../src/domain/random';
import { expect, test } from './support';
import { getGateProblem, openAdultArea } from './support/adult';

const TAP_COUNT = 1000;
const RANDOM_SEED = 20;

test.use({ centerOptions: { hasPlan: true } });

// A crash fails the test through the device fixture, which reports every page error.
test('a thousand random taps on child screens cause no crash and change no setting', async ({
  device,
  center,
  api,
}) => {
  test.slow();
  const { page } = device;
  const { width, height } = page.viewportSize();
  const random = createRandom(RANDOM_SEED);
  const expectedSettings = await api.getSettings(center.student);
  await device.signIn(center.student);

  for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex += 1) {
    await page.touchscreen.tap(
      random.nextInteger(1, width - 1),
      random.nextInteger(1, height - 1),
    );
    if (await getGateProblem(device).isVisible()) {
      await device.getButton('뒤로').tap();
    }
  }

  await device.restart();
  await openAdultArea(device);
  await expect(page.getByText('모두 저장됨')).toBeVisible();
  expect(await api.getSettings(center.student)).toEqual(expectedSettings);
});
