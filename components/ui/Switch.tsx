import * as SwitchPrimitive from '@rn-primitives/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

export interface SwitchProps {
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
    <View
      className={twMerge('w-12 rounded-full p-0.5', on ? 'items-end bg-primary' : 'bg-outline')}
    >
      <SwitchPrimitive.Thumb className="h-6 w-6 rounded-full bg-onPrimary" />
    </View>
  </SwitchPrimitive.Root>
);
