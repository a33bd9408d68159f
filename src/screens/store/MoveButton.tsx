import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useServices, useSession } from '../../context/hooks';
import type { Failure } from '../../types/failure';

/** A purchase unlocks one account, so taking it from another is asked about first. */
export function MoveButton() {
  const { t } = useTranslation(['store', 'errors']);
  const { ownership } = useServices().purchases;
  const email = useSession(session => session.profile?.email);
  const [step, setStep] = useState<'closed' | 'asking' | 'moving'>('closed');
  const [failure, setFailure] = useState<Failure | null>(null);

  function goTo(next: typeof step, why: Failure | null = null) {
    setStep(next);
    setFailure(why);
  }

  async function move() {
    goTo('moving');
    const why = await ownership.moveHere();
    goTo(why ? 'asking' : 'closed', why);
  }

  return (
    <>
      <Button label={t('move.action')} onPress={() => goTo('asking')} />
      <ConfirmDialog
        visible={step !== 'closed'}
        title={t('move.title')}
        message={t('move.message', { email })}
        confirmLabel={t('move.confirm')}
        busy={step === 'moving'}
        error={failure && t(failure.code, { ns: 'errors' })}
        onConfirm={() => void move()}
        onCancel={() => goTo('closed')}
      />
    </>
  );
}
