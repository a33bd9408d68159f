import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { Panel } from '../../../../components/Panel';
import { Section } from '../../../../components/Section';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useGoBack } from '../../../../components/useGoBack';
import { useIsHost } from '../../../../context/groups/hooks';
import { usePreference, useServices } from '../../../../context/hooks';
import { ConfirmAction } from '../../ConfirmAction';
import type { RoomProps } from '../types';

export function OwnSettings({ room, group, onRename }: RoomProps & { onRename: () => void }) {
  const { t } = useTranslation('groups');
  const { preferences } = useServices();
  const goBack = useGoBack();
  const isMuted = usePreference('muteReactions');
  const staysAwake = usePreference('keepAwake');
  const [isLeaving, setLeaving] = useState(false);
  const isOpen = group.state === 'open';
  const mustCloseFirst = useIsHost(room) && isOpen;

  return (
    <Section title={t('own.title')}>
      {isOpen && (
        <Panel rows>
          <SwitchRow
            icon="emoticon-neutral-outline"
            title={t('own.mute')}
            subtitle={t('own.muteHint')}
            value={isMuted}
            onChange={muteReactions => preferences.set({ muteReactions })}
          />
          <SwitchRow
            icon="lightbulb-on-outline"
            title={t('own.keepAwake')}
            subtitle={t('own.keepAwakeHint')}
            value={staysAwake}
            onChange={keepAwake => preferences.set({ keepAwake })}
          />
          <ListRow icon="pencil-outline" title={t('own.rename')} onPress={onRename} />
        </Panel>
      )}
      {!mustCloseFirst && (
        <Panel rows>
          <ListRow danger icon="logout" title={t('own.leave')} onPress={() => setLeaving(true)} />
        </Panel>
      )}
      {isLeaving && (
        <ConfirmAction
          title={t('own.leaveTitle')}
          message={t(isOpen ? 'own.leaveOpen' : 'own.leaveClosed')}
          confirmLabel={t('own.leaveConfirm')}
          destructive
          action={room.leave}
          onDone={goBack}
          onCancel={() => setLeaving(false)}
        />
      )}
    </Section>
  );
}
