import { router } from 'expo-router';

import { returnToUnsavedForm } from '@/components/form/unsavedForms';

export const goHome = () => router.dismissTo('/');

/** Home, unless a link opened the session over a form that is not saved yet. */
export function leaveSession() {
  if (!returnToUnsavedForm()) goHome();
}

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
