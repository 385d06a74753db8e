import { router } from 'expo-router';

import { screensAboveUnsavedForm } from '@/components/form/unsavedForms';

export const goHome = () => router.dismissTo('/');

/** Home, unless a link opened the session over a form that is not saved yet. */
export function leaveSession() {
  const count = screensAboveUnsavedForm();
  if (count === undefined) goHome();
  else if (count > 0) router.dismiss(count);
}

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
