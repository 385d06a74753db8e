import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/lib/theme/usePalette';

export const Loading = () => (
  <ActivityIndicator aria-label="Loading" color={usePalette().accent} className="py-12" />
);
