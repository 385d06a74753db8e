import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const textClasses = cva('text-foreground', {
  variants: {
    variant: {
      body: 'text-base',
      strong: 'text-base font-medium',
      title: 'text-2xl font-semibold tracking-tight',
      heading: 'text-lg font-semibold',
      label: 'text-sm font-medium',
      subtle: 'text-sm text-subtle',
      error: 'text-sm text-danger',
    },
  },
  defaultVariants: { variant: 'body' },
});

export function Text({
  variant,
  className,
  ...props
}: TextProps & VariantProps<typeof textClasses>) {
  const role = variant === 'error' ? 'alert' : undefined;
  return (
    <NativeText role={role} className={twMerge(textClasses({ variant }), className)} {...props} />
  );
}
