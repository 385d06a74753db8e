import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
}

/** A centred word where there is no content: an empty list, an ending, a fault. */
export const Message = ({ icon, title, text }: Props) => (
  <View className="items-center gap-2 px-2 py-6">
    <View className="mb-2 h-14 w-14 items-center justify-center rounded-2xl bg-tint">
      <Icon name={icon} size={26} color="link" />
    </View>
    <Text role="heading" aria-level={2} variant="heading" className="max-w-full text-center">
      {title}
    </Text>
    {text && <Text className="max-w-full text-center text-subtle">{text}</Text>}
  </View>
);
