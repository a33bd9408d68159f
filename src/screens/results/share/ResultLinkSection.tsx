import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildResultUrl } from '../../../../domain/results/link';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useIsHost } from '../../../context/groups/hooks';
import { useServices } from '../../../context/hooks';
import { useRoomState } from '../../../context/room/hooks';
import type { Room } from '../../../context/room/room';
import { ConfirmAction } from '../../groups/ConfirmAction';
import { useAttempt } from '../../groups/useAttempt';
import type { GroupProps } from '../types';
import { useShareActions } from './useShareActions';

function CreateLinkButton({ room }: { room: Room }) {
  const { t } = useTranslation('results');
  const attempt = useAttempt();
  return (
    <>
      {attempt.error ? <Notice tone="error" message={attempt.error} /> : null}
      <Button
        label={t('link.create')}
        icon="link-variant"
        variant="secondary"
        busy={attempt.busy}
        onPress={() => attempt.run(() => room.setResultLink(true))}
      />
    </>
  );
}

function LinkActions({ room, token }: { room: Room; token: string }) {
  const { t } = useTranslation('results');
  const url = buildResultUrl(useServices().device.serverUrl, token);
  const actions = useShareActions();
  const isHost = useIsHost(room);
  const [isRevoking, setIsRevoking] = useState(false);

  return (
    <>
      <Panel rows>
        <ListRow
          title={t('link.share')}
          subtitle={url}
          singleLine
          icon="link-variant"
          trailing={null}
          onPress={() => actions.shareText(url)}
        />
        <ListRow
          title={t('link.copy')}
          icon="content-copy"
          trailing={null}
          onPress={() => actions.copyText(url)}
        />
        {isHost && (
          <ListRow
            title={t('link.revoke')}
            icon="link-variant-off"
            danger
            onPress={() => setIsRevoking(true)}
          />
        )}
      </Panel>
      {isRevoking && (
        <ConfirmAction
          title={t('link.revokeTitle')}
          message={t('link.revokeMessage')}
          confirmLabel={t('link.revoke')}
          destructive
          action={() => room.setResultLink(false)}
          onDone={() => setIsRevoking(false)}
          onCancel={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}

/** Only the host can create or revoke the link. Every member can share it. */
export function ResultLinkSection({ room, group: { resultToken } }: GroupProps) {
  const { t } = useTranslation('results');
  const isHost = useIsHost(room);
  const hasHost = useRoomState(room, state => state.members.some(member => member.isHost));
  if (!resultToken && !hasHost) return null;

  return (
    <Section title={t('link.title')}>
      <Text variant="small" color="quiet">
        {t(resultToken || isHost ? 'link.about' : 'link.askHost')}
      </Text>
      {resultToken ? <LinkActions room={room} token={resultToken} /> : null}
      {!resultToken && isHost && <CreateLinkButton room={room} />}
    </Section>
  );
}
