import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  value: string | number;
  label: string;
  testID?: string;
}

/** A number over its name. Figures share a row equally. */
export const Figure = ({ value, label, testID }: Props) => (
  <View accessible className="flex-1 items-center">
    <Text variant="title" testID={testID}>
      {value}
    </Text>
    <Text variant="subtle" className="text-center">
      {label}
    </Text>
  </View>
);
