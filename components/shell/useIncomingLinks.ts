import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { returnToUnsavedForm } from '@/components/form/unsavedForms';
import { reminderScheduler } from '@/lib/services/reminders';
import { followLink, takePendingRoute, useLink } from '@/stores/linkStore';

function openPending(isOnTabs: boolean) {
  const route = takePendingRoute();
  if (!route) return;
  Keyboard.dismiss();
  if (isOnTabs || route === '/session' || route === '/widget') return router.navigate(route);
  // So that a form which asks before it closes does so in view.
  returnToUnsavedForm();
  // From a screen above the tabs, navigating to a tab would stack a second set of them.
  router.dismissTo(route);
}

export function useIncomingLinks() {
  const { pending } = useLink();
  const isOnTabs = useSegments()[0] === '(tabs)';
  useEffect(() => reminderScheduler.onTap(followLink), []);
  useEffect(() => {
    // The router refuses to navigate until its own effects, which run after this one, are done.
    if (pending) void Promise.resolve().then(() => openPending(isOnTabs));
  }, [pending, isOnTabs]);
}
