import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/navigation';
import { SignInGate } from '../account/SignInGate';
import { JoinSteps } from './join/JoinSteps';

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>) {
  const { t } = useTranslation('groups');
  const code = route.params?.code ?? '';
  return (
    <SignInGate title={t('join.title')} reason={t('join.signIn')}>
      <JoinSteps
        key={code}
        linkedCode={code}
        // popTo reuses a room that is already on the stack, as when its link is opened again.
        onSeated={groupId => navigation.popTo('Room', { groupId })}
      />
    </SignInGate>
  );
}
