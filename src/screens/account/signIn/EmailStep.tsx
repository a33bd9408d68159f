import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { emailSchema } from '../../../../domain/account/schemas';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useFormat } from '../../../components/useFormat';
import { useServices } from '../../../context/hooks';
import type { Failure } from '../../../types/failure';
import { useOpenPage } from '../useOpenPage';
import type { SentCode } from './CodeStep';
import { StepIntro } from './StepIntro';
import { useFailureText } from './useFailureText';

interface Props {
  title: string;
  reason: string;
  email: string;
  onType: (email: string) => void;
  onSent: (sent: SentCode) => void;
}

export function EmailStep({ title, reason, email, onType, onSent }: Props) {
  const { t } = useTranslation('account');
  const { language } = useFormat();
  const { session } = useServices();
  const failureText = useFailureText();
  const openPage = useOpenPage();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  const address = emailSchema.safeParse(email).data;
  // The app may have been closed while the user read the mail, or the answer may have been lost.
  const mayHaveCode = failure?.code === 'rate_limited' || failure?.code === 'offline';

  async function send() {
    if (isSending) return;
    if (!address) return setFailure({ code: 'invalid_request' });
    setFailure(null);
    setIsSending(true);
    const result = await session.requestCode(address, language);
    setIsSending(false);
    if (result.ok) onSent({ email: address, ...result.value });
    else setFailure(result.failure);
  }

  return (
    <Screen
      variant="form"
      header={<Header title={title} />}
      footer={<Button label={t('signIn.sendCode')} busy={isSending} onPress={() => void send()} />}
    >
      <StepIntro heading={t('signIn.heading')} message={reason} />
      <TextField
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        error={failure && (address ? failureText(failure) : t('signIn.emailInvalid'))}
        icon="email-outline"
        value={email}
        onChangeText={text => {
          setFailure(null);
          onType(text);
        }}
        onSubmitEditing={() => void send()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {mayHaveCode && address ? (
        <Button
          variant="secondary"
          label={t('signIn.haveCode')}
          onPress={() =>
            onSent({ email: address, resendAfterSeconds: failure.retryAfterSeconds ?? 0 })
          }
        />
      ) : null}
      <View style={styles.smallPrint}>
        <Text variant="small" color="quiet" align="center">
          {t('signIn.agreement')}
        </Text>
        <View style={styles.links}>
          {(['terms', 'privacy'] as const).map(page => (
            <Button
              key={page}
              variant="quiet"
              compact
              label={t(`settings.${page}`)}
              onPress={() => openPage(page)}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  smallPrint: { marginTop: 'auto' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
