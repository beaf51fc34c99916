import { Linking } from 'react-native';
import { createSystemSettingsDevice } from '../../src/device/systemSettings';

it("opens the app's page in the system settings", async () => {
  await createSystemSettingsDevice().open();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
