import { Linking } from 'react-native';

import { bestEffort } from '@/utils/failures';

/** A banner's button to the app's page in the system's settings. */
export const OPEN_SETTINGS = {
  label: 'Open settings',
  onPress: () => void bestEffort(() => Linking.openSettings()),
};
