import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/hooks';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const { session, outbox, toasts } = useServices();
  // Counted as the question is asked, so that the dialog does not change under the user's thumb.
  const [unsentCount, setUnsentCount] = useState<number | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function signOut() {
    setIsBusy(true);
    await session.signOut();
    toasts.show(t('signOut.done'));
  }

  return (
    <>
      <ListRow
        icon="logout"
        title={t('signOut.action')}
        trailing={null}
        onPress={() => setUnsentCount(outbox.count())}
      />
      <ConfirmDialog
        visible={unsentCount !== null}
        title={t('signOut.title')}
        message={unsentCount ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message')}
        confirmLabel={unsentCount ? t('signOut.anyway') : t('signOut.action')}
        destructive={Boolean(unsentCount)}
        busy={isBusy}
        onConfirm={() => void signOut()}
        onCancel={() => setUnsentCount(null)}
      />
    </>
  );
}
