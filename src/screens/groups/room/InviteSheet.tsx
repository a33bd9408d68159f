import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { invitationLink, spacedCode } from '../../../../domain/groups/code';
import { Button } from '../../../components/Button';
import { InviteCode } from '../../../components/groups/InviteCode';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../components/theme';
import { useGroupTitle, useIsHost } from '../../../context/groups/hooks';
import { useServices } from '../../../context/hooks';
import { useAttempt } from '../useAttempt';
import type { RoomProps } from './types';

const LARGEST_QR_CODE = 240;

export function InviteSheet({ room, group, onClose }: RoomProps & { onClose: () => void }) {
  const { t } = useTranslation('groups');
  const { serverUrl, sharing } = useServices().device;
  const { height } = useWindowDimensions();
  const title = useGroupTitle(group);
  const isHost = useIsHost(room);
  const unlocking = useAttempt();
  // Shown in the sheet, which on a phone would cover a toast.
  const [outcome, setOutcome] = useState<'copied' | 'failed' | null>(null);
  const link = invitationLink(serverUrl, group.code);

  function share() {
    sharing.shareText(t('invite.message', { title, code: spacedCode(group.code), link })).then(
      shared => setOutcome(shared === 'copied' ? 'copied' : null),
      () => setOutcome('failed'),
    );
  }

  function copyButton(label: string, text: string) {
    const copy = () =>
      void sharing.copyText(text).then(
        () => setOutcome('copied'),
        () => setOutcome('failed'),
      );
    return <Button label={label} variant="secondary" compact onPress={copy} style={styles.half} />;
  }

  const unlock = {
    label: t('invite.unlock'),
    onPress: () => unlocking.run(() => room.update({ locked: false })),
  };

  return (
    <Sheet
      visible
      title={t('invite.title')}
      subtitle={t('invite.hint')}
      onClose={onClose}
      footer={
        <>
          {outcome && (
            <Notice
              tone={outcome === 'copied' ? 'success' : 'error'}
              message={t(`invite.${outcome}`)}
            />
          )}
          <Button label={t('invite.share')} icon="share-variant" onPress={share} />
          <View style={styles.pair}>
            {copyButton(t('invite.copyLink'), link)}
            {copyButton(t('invite.copyCode'), group.code)}
          </View>
        </>
      }
    >
      {group.locked && (
        <Notice
          icon="lock"
          tone={unlocking.error ? 'error' : 'info'}
          message={unlocking.error ?? t('invite.locked')}
          action={isHost ? unlock : undefined}
        />
      )}
      <InviteCode
        code={group.code}
        serverUrl={serverUrl}
        size={Math.min(LARGEST_QR_CODE, Math.round(height / 3))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.s },
  half: { flex: 1 },
});
