import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spacedCode } from '../../../../../domain/groups/code';
import { Button } from '../../../../components/Button';
import { ListRow } from '../../../../components/ListRow';
import { Notice } from '../../../../components/Notice';
import { Panel } from '../../../../components/Panel';
import { Section } from '../../../../components/Section';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useServices } from '../../../../context/hooks';
import { CloseGroupDialog } from '../../CloseGroupDialog';
import { ConfirmAction } from '../../ConfirmAction';
import { useAttempt } from '../../useAttempt';
import type { RoomProps } from '../types';

export function HostTools({ room, group, onClosed }: RoomProps & { onClosed: () => void }) {
  const { t } = useTranslation('groups');
  const { toasts } = useServices();
  const locking = useAttempt();
  const [question, ask] = useState<'replaceCode' | 'close' | null>(null);
  const dismiss = () => ask(null);

  return (
    <Section title={t('hostTools.title')}>
      {locking.error ? <Notice tone="error" message={locking.error} /> : null}
      <Panel rows>
        <SwitchRow
          icon="lock-outline"
          title={t('hostTools.lock')}
          subtitle={t('hostTools.lockHint')}
          value={group.locked}
          disabled={locking.busy}
          onChange={locked => locking.run(() => room.update({ locked }))}
        />
        <ListRow
          icon="refresh"
          title={t('hostTools.replaceCode')}
          onPress={() => ask('replaceCode')}
        />
      </Panel>
      <Button
        label={t('close.action')}
        icon="flag-checkered"
        variant="dangerOutline"
        onPress={() => ask('close')}
      />
      {question === 'replaceCode' && (
        <ConfirmAction
          title={t('hostTools.replaceTitle')}
          message={t('hostTools.replaceMessage')}
          confirmLabel={t('hostTools.replaceConfirm')}
          action={room.replaceCode}
          onDone={replaced => {
            dismiss();
            toasts.show(t('hostTools.replaced', { code: spacedCode(replaced.group.code) }));
          }}
          onCancel={dismiss}
        />
      )}
      {question === 'close' && (
        <CloseGroupDialog room={room} group={group} onClosed={onClosed} onCancel={dismiss} />
      )}
    </Section>
  );
}
