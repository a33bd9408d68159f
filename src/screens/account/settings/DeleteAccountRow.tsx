import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/hooks';
import type { Failure } from '../../../types/failure';

export function DeleteAccountRow() {
  const { t } = useTranslation(['account', 'errors']);
  const navigation = useNavigation();
  const { session, toasts } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  function close() {
    setIsAsking(false);
    setFailure(null);
  }

  async function deleteAccount() {
    setFailure(null);
    setIsBusy(true);
    const result = await session.deleteAccount();
    setIsBusy(false);
    if (result.ok) return toasts.show(t('deleteAccount.done'));
    if (result.failure.code !== 'unauthorized') return setFailure(result.failure);
    close();
    toasts.showFailure(result.failure);
    navigation.navigate('SignIn');
  }

  return (
    <>
      <ListRow
        danger
        icon="trash-can-outline"
        title={t('deleteAccount.action')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        destructive
        title={t('deleteAccount.title')}
        message={t('deleteAccount.message')}
        confirmLabel={t('deleteAccount.confirm')}
        busy={isBusy}
        error={failure && t(`errors:${failure.code}`)}
        onConfirm={() => void deleteAccount()}
        onCancel={close}
      />
    </>
  );
}
