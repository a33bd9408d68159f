import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or to Home when the screen was opened from a link and has nothing behind it. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [navigation]);
}
