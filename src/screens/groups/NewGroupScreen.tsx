import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../types/navigation';
import { SignInGate } from '../account/SignInGate';
import { NewGroupForm } from './create/NewGroupForm';

export function NewGroupScreen({ route, navigation }: ScreenProps<'NewGroup'>) {
  const { t } = useTranslation('groups');
  return (
    <SignInGate title={t('create.title')} reason={t('create.signIn')}>
      <NewGroupForm
        year={route.params?.year}
        onCreated={groupId => navigation.replace('Room', { groupId })}
      />
    </SignInGate>
  );
}
