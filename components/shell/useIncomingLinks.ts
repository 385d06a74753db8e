import { router, useNavigationContainerRef, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { screensAboveUnsavedForm } from '@/components/form/unsavedForms';
import { reminderScheduler } from '@/lib/services/reminders';
import { followLink, takePendingRoute, useLink } from '@/stores/linkStore';

function openPending(isOnTabs: boolean) {
  const route = useLink.getState().pending;
  if (!route) return;
  Keyboard.dismiss();
  // From a screen above the tabs, navigating to a tab would stack a second set of them.
  const closesScreens = !isOnTabs && route !== '/session' && route !== '/widget';
  const count = screensAboveUnsavedForm();
  // The link waits until the form is in view, because a change of screen cancels its question.
  if (closesScreens && count) return router.dismiss(count);

  takePendingRoute();
  if (closesScreens) router.dismissTo(route);
  else router.navigate(route);
}

export function useIncomingLinks() {
  const { pending } = useLink();
  const navigation = useNavigationContainerRef();
  const isOnTabs = useSegments()[0] === '(tabs)';
  useEffect(() => reminderScheduler.onTap(followLink), []);
  useEffect(() => {
    if (!pending) return;
    // The router refuses to navigate until its own effects, which run after this one, are done.
    const openSoon = () => void Promise.resolve().then(() => openPending(isOnTabs));
    openSoon();
    return navigation.addListener('state', openSoon);
  }, [pending, isOnTabs, navigation]);
}
