import { StackActions, useNavigation } from '@react-navigation/native';

export function useResultNavigation(groupId: string) {
  const navigation = useNavigation();
  return {
    // `popTo` also works after a deep link, when the room is not on the stack.
    openRoom: () => navigation.dispatch(StackActions.popTo('Room', { groupId })),
    openReveal: () => navigation.navigate('Reveal', { groupId }),
    openShare: () => navigation.navigate('ShareGroup', { groupId }, { pop: true }),
  };
}
