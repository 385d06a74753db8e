import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { ColorToken } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const frame = cva('flex-row items-center justify-center gap-2 rounded-lg active:opacity-70', {
  variants: {
    look: {
      primary: 'bg-primary',
      outline: 'border border-border bg-card active:bg-muted',
      quiet: 'active:bg-muted',
      danger: 'border border-border bg-card active:bg-dangerTint',
    },
    size: {
      regular: 'min-h-12 min-w-12 px-4 py-2',
      large: 'min-h-14 px-6 py-2',
      icon: 'h-12 w-12 rounded-full',
    },
    disabled: { true: 'opacity-40' },
  },
});

const INKS = {
  primary: 'onPrimary',
  outline: 'foreground',
  quiet: 'link',
  danger: 'danger',
} satisfies Record<string, ColorToken>;

interface Props extends Omit<PressableProps, 'children'> {
  /** With size 'icon' it is spoken and not shown. */
  label: string;
  icon?: IconName;
  look?: keyof typeof INKS;
  size?: 'regular' | 'large' | 'icon';
  busy?: boolean;
}

export function Button(props: Props) {
  const { label, icon, look = 'primary', size = 'regular', busy, className, ...rest } = props;
  const color = usePalette()[INKS[look]];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      className={twMerge(frame({ look, size, disabled: rest.disabled }), className)}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && <Icon name={icon} color={INKS[look]} size={size === 'icon' ? 22 : 18} />}
      {size !== 'icon' && (
        <Text
          kind={size === 'large' ? 'heading' : 'strong'}
          className="shrink text-center"
          style={{ color }}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

/** The round button over a list. The list leaves room for it at its end. */
export const AddButton = (props: Omit<Props, 'icon' | 'size'>) => (
  <Button icon="plus" size="icon" className="absolute bottom-4 right-4 h-14 w-14" {...props} />
);
