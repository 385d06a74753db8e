import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function useIsKeyboardShown() {
  const [isShown, setShown] = useState(Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isShown;
}

/**
 * Android draws edge to edge and no longer resizes the window, so it needs the padding too. There
 * a closed keyboard is reported a status bar too high, which would leave a gap.
 */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const isShown = useIsKeyboardShown();
  const enabled = Platform.OS === 'ios' || isShown;
  return (
    <KeyboardAvoidingView behavior="padding" enabled={enabled} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
