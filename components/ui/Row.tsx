import * as SwitchPrimitive from '@rn-primitives/switch';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

interface Words {
  title: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
}

const RowWords = ({ title, detail, icon, danger }: Words) => (
  <>
    {icon && <Icon name={icon} color={danger ? 'danger' : 'link'} />}
    <View className="flex-1">
      <Text kind="strong" className={danger ? 'text-danger' : ''}>
        {title}
      </Text>
      {detail ? <Text kind="subtle">{detail}</Text> : null}
    </View>
  </>
);

interface RowProps extends Words {
  onPress?(): void;
  /** A control of its own at the end of the row, in place of the chevron. */
  aside?: ReactNode;
  /** Makes the row one of a set of choices. */
  chosen?: boolean;
  chevron?: boolean;
}

export function Row({ onPress, aside, chosen, chevron = !aside, ...words }: RowProps) {
  const role = chosen === undefined ? 'button' : 'radio';
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role={role}
          aria-checked={chosen}
          onPress={onPress}
          className={twMerge(ROW, 'flex-1 active:bg-muted')}
        >
          <RowWords {...words} />
          {chevron && <Icon name="chevron-right" color="subtle" />}
        </Pressable>
      ) : (
        <View accessible className={twMerge(ROW, 'flex-1')}>
          <RowWords {...words} />
        </View>
      )}
      {aside && <View className="flex-row pr-2">{aside}</View>}
    </View>
  );
}

interface SwitchProps {
  label: string;
  hint?: string;
  on: boolean;
  onChange(on: boolean): void;
  className?: string;
  children?: ReactNode;
}

export const Switch = ({ label, hint, on, onChange, className, children }: SwitchProps) => (
  <SwitchPrimitive.Root
    aria-label={label}
    accessibilityHint={hint}
    checked={on}
    onCheckedChange={onChange}
    className={twMerge('min-h-12 flex-row items-center px-2 active:opacity-70', className)}
  >
    {children}
    <View className={`w-12 rounded-full p-0.5 ${on ? 'items-end bg-primary' : 'bg-outline'}`}>
      <SwitchPrimitive.Thumb className="h-6 w-6 rounded-full bg-onPrimary" />
    </View>
  </SwitchPrimitive.Root>
);

export const SwitchRow = ({
  on,
  onChange,
  ...words
}: Words & Pick<SwitchProps, 'on' | 'onChange'>) => (
  <Switch label={words.title} hint={words.detail} on={on} onChange={onChange} className={ROW}>
    <RowWords {...words} />
  </Switch>
);
