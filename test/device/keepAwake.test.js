import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createKeepAwakeDevice } from '../../src/device/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it('keeps the screen awake under the given tag', async () => {
  await createKeepAwakeDevice().activate('timer');
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('timer');
});

it('deactivates without an error after the activity is gone', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error('No current activity'));
  await expect(
    createKeepAwakeDevice().deactivate('timer'),
  ).resolves.toBeUndefined();
});
