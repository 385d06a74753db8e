import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const textLook = cva('text-foreground', {
  variants: {
    kind: {
      body: 'text-base',
      strong: 'text-base font-medium',
      title: 'text-2xl font-semibold tracking-tight',
      heading: 'text-lg font-semibold',
      label: 'text-sm font-medium',
      subtle: 'text-sm text-subtle',
      error: 'text-sm text-danger',
    },
  },
  defaultVariants: { kind: 'body' },
});

export function Text({ kind, className, ...props }: TextProps & VariantProps<typeof textLook>) {
  const role = kind === 'error' ? 'alert' : undefined;
  return <NativeText role={role} className={twMerge(textLook({ kind }), className)} {...props} />;
}
