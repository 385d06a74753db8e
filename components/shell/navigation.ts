import { router } from 'expo-router';

export const goHome = () => router.dismissTo('/');

/** A screen opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));
