import { Linking } from 'react-native';

export function createSystemSettingsDevice() {
  return { open: () => Linking.openSettings() };
}
