import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';

/** Asks before going back from a form with typed text. */
export function DiscardGuard({ hasText }: { hasText: boolean }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(hasText, ({ data: { action } }) => {
    // The form is replaced only by the room that it made.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setLeaving(action);
  });

  return (
    <ConfirmDialog
      visible={leaving !== null}
      destructive
      title={t('edit.discardTitle')}
      confirmLabel={t('edit.discard')}
      cancelLabel={t('edit.keep')}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(null)}
    />
  );
}
