import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useConfirm } from '@/components/ui/confirm';

import { goBack } from './navigation';

/** A form's values, and the question that stands between unsaved changes and leaving. */
export function useForm<Values extends object>(initial: Values) {
  const [pristine] = useState(initial);
  const [values, setValues] = useState(initial);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [isDone, setDone] = useState(false);
  const navigation = useNavigation();
  const { dialog, ask } = useConfirm();

  usePreventRemove(!isDone && JSON.stringify(values) !== JSON.stringify(pristine), ({ data }) =>
    ask({
      title: 'Discard your changes?',
      text: 'They have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  // After the render that lifts the guard.
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  return {
    values,
    dialog,
    ask,
    wasSubmitted,
    noteSubmitted: () => setSubmitted(true),
    leave: () => setDone(true),
    setter:
      <Name extends keyof Values>(name: Name) =>
      (value: Values[Name]) =>
        setValues((previous) => ({ ...previous, [name]: value })),
  };
}
