import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface Props {
  form: { problem: string | null; isSaving: boolean };
  onSave(): void;
  label?: string;
  testID?: string;
}

export const SaveFooter = ({ form, onSave, label = 'Save', testID }: Props) => (
  <>
    {form.problem && <Text variant="error">{form.problem}</Text>}
    <Button label={label} onPress={onSave} busy={form.isSaving} testID={testID} />
  </>
);
