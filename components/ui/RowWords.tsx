import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export interface Words {
  title: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
}

export const RowWords = ({ title, detail, icon, danger }: Words) => (
  <>
    {icon && <Icon name={icon} color={danger ? 'danger' : 'link'} />}
    <View className="flex-1">
      <Text variant="strong" className={twMerge(danger && 'text-danger')}>
        {title}
      </Text>
      {detail ? <Text variant="subtle">{detail}</Text> : null}
    </View>
  </>
);
