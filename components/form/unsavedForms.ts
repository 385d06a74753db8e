import { router, useNavigation } from 'expo-router';
import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** For each form with unsaved text, lowest first: how many screens lie above it. */
const forms = new Set<() => number>();

/** Marks this screen as the one to come back to, when a link has opened a session over it. */
export function useComeBackHere(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (!hasUnsavedText) return;
    function screensAbove() {
      const routes = navigation.getState()?.routes ?? [];
      return routes.length - 1 - routes.findIndex((route) => route.key === key);
    }
    forms.add(screensAbove);
    return () => void forms.delete(screensAbove);
  }, [hasUnsavedText, navigation, key]);
}

/** Closes the screens above the topmost unsaved form. Returns whether there is such a form. */
export function returnToUnsavedForm(): boolean {
  const count = [...forms].at(-1)?.();
  if (count) router.dismiss(count);
  return count !== undefined;
}
