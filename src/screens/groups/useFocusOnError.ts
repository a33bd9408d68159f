import { useEffect, useRef, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';

/** A field's ref. Focusing it scrolls it, and so its error, into view. */
export function useFocusOnError(error: unknown) {
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    if (error) field.current?.focus();
  }, [error]);
  return field;
}
