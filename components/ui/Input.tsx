import { TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { usePalette } from '@/lib/theme/usePalette';

interface Props extends TextInputProps {
  label: string;
  isInvalid: boolean;
}

/** The box alone. Field and Stepper put the label and the error around it. */
export const Input = ({ label, isInvalid, className, ...input }: Props) => (
  <TextInput
    aria-label={label}
    aria-invalid={isInvalid}
    placeholderTextColor={usePalette().subtle}
    textAlignVertical={input.multiline ? 'top' : 'center'}
    // A long text grows the field, and the page scrolls.
    scrollEnabled={input.multiline ? false : undefined}
    className={twMerge(
      'min-h-12 rounded-lg border bg-card px-3 py-2 text-base text-foreground ios:leading-tight',
      isInvalid ? 'border-danger' : 'border-outline',
      input.multiline && 'min-h-40 web:[field-sizing:content]',
      className,
    )}
    {...input}
  />
);
