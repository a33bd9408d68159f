import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Makes Android's back button and the iOS back swipe call `onBack`, if given, instead of leaving. */
export function useSystemBack(onBack: (() => void) | undefined) {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack?.();
    else navigation.dispatch(action);
  });
}
