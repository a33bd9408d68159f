import { useEffect, useRef, type ComponentRef } from 'react';
import { Platform, type TextInput } from 'react-native';

const ANDROID_FOCUS_DELAY_MS = 200;

/**
 * Returns the props that focus a `TextInput` in a new modal. Android ignores a keyboard request
 * until the modal's window has focus, and React Native reports no event for that, hence the delay.
 */
export function useModalAutoFocus() {
  const ref = useRef<ComponentRef<typeof TextInput>>(null);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timer = setTimeout(() => ref.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return { ref, autoFocus: Platform.OS !== 'android' };
}
