import '../global.css';

import * as SplashScreen from 'expo-splash-screen';

import { startApp } from '@/stores/startup';

export { AppRoot as default } from '@/components/shell/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** Home lies beneath whatever screen a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();
// No fade, which would veil the first breath of a session opened from the widget.
SplashScreen.setOptions({ duration: 0, fade: false });
void startApp();
