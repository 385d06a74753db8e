import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';

import { useConfirm } from '@/components/ui/confirm';

/** Asks before a screen with unsaved changes is left. Render the dialog that it returns. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasChanges, ({ data }) =>
    confirm.ask({
      title: 'Discard your changes?',
      text: 'They have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  return confirm;
}
