import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, readGroupCode, spacedCode } from '../../../../domain/groups/code';
import type { Invitation } from '../../../../domain/groups/schemas';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useServices } from '../../../context/hooks';
import { useAttempt } from '../useAttempt';
import { NameStep } from './NameStep';

interface Props {
  /** What the link that opened the screen gave as the code, or nothing. */
  linkedCode: string;
  onSeated: (groupId: string) => void;
}

/** The code, unless a link brought one that works, and then the name. */
export function JoinSteps({ linkedCode, onSeated }: Props) {
  const { t } = useTranslation('groups');
  const { groups } = useServices();
  const lookup = useAttempt();
  const codeFromLink = readGroupCode(linkedCode);
  const [text, setText] = useState(linkedCode);
  const [isMalformed, setMalformed] = useState(linkedCode !== '' && !codeFromLink);
  const [isFollowingLink, setFollowingLink] = useState(codeFromLink !== null);
  const [found, setFound] = useState<{ code: string; invitation: Invitation } | null>(null);

  function find(code: string) {
    lookup.run(
      () => groups.invitation(code),
      invitation =>
        invitation.groupId ? onSeated(invitation.groupId) : setFound({ code, invitation }),
    );
  }

  const followLink = useEffectEvent(find);
  useEffect(() => {
    if (codeFromLink) followLink(codeFromLink);
  }, [codeFromLink]);

  function change(typed: string) {
    // A pasted link or invitation shrinks to its code, which is all that the field has room for.
    const pasted = typed.includes('/') ? readGroupCode(typed) : null;
    setText(pasted ? spacedCode(pasted) : typed);
    setMalformed(false);
    setFollowingLink(false);
    lookup.reset();
  }

  function submit() {
    const code = readGroupCode(text);
    setMalformed(!code);
    setFollowingLink(false);
    if (code) find(code);
  }

  if (found) {
    const back = isFollowingLink ? undefined : () => setFound(null);
    return <NameStep {...found} onBack={back} onSeated={onSeated} />;
  }

  const header = <Header title={t('join.title')} />;
  if (isFollowingLink && !lookup.failure) {
    return (
      <Screen header={header}>
        <LoadingState message={t('join.finding')} />
      </Screen>
    );
  }

  return (
    <Screen
      variant="form"
      header={header}
      footer={<Button label={t('join.find')} busy={lookup.busy} onPress={submit} />}
    >
      <Text color="quiet">{t('join.codeHint', { length: CODE_LENGTH })}</Text>
      <TextField
        code
        label={t('join.code')}
        error={isMalformed ? t('join.codeInvalid', { length: CODE_LENGTH }) : lookup.error}
        value={text}
        onChangeText={change}
        onSubmitEditing={submit}
        autoFocus={linkedCode === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </Screen>
  );
}
