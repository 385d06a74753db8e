import { useEffect, useState } from 'react';

import { goBack } from './navigation';
import { useLeaveGuard } from './useLeaveGuard';

/** A form's values, and the question that stands between unsaved changes and leaving. */
export function useForm<Values extends object>(initial: Values) {
  const [pristine] = useState(initial);
  const [values, setValues] = useState(initial);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [isDone, setDone] = useState(false);
  useLeaveGuard(!isDone && JSON.stringify(values) !== JSON.stringify(pristine));

  // After the render that lifts the guard.
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  return {
    values,
    wasSubmitted,
    noteSubmitted: () => setSubmitted(true),
    leave: () => setDone(true),
    setter:
      <Name extends keyof Values>(name: Name) =>
      (value: Values[Name]) =>
        setValues((previous) => ({ ...previous, [name]: value })),
  };
}
