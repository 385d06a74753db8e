import { Button, type ButtonProps } from './Button';

/** The round button over a list. The list leaves room for it at its end. */
export const AddButton = (props: Omit<ButtonProps, 'icon' | 'size'>) => (
  <Button icon="plus" size="icon" className="absolute bottom-4 right-4 h-14 w-14" {...props} />
);
