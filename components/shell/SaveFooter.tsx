import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface Props {
  /** Said beside Save as well, because the field may have scrolled out of view. */
  problem?: string | false | null;
  onSave(): void;
  busy?: boolean;
  testID?: string;
}

export const CHECK_FIELDS = 'Not saved. Check the marked fields.';

export const SaveFooter = ({ problem, onSave, busy, testID }: Props) => (
  <>
    {problem && <Text variant="error">{problem}</Text>}
    <Button label="Save" onPress={onSave} busy={busy} disabled={busy} testID={testID} />
  </>
);
