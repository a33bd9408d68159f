import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../../domain/account/schemas';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TOUCH_SIZE } from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import { useSystemBack } from '../../../components/useSystemBack';
import { useServices, useSession } from '../../../context/hooks';
import { CodeField } from './CodeField';
import { StepIntro } from './StepIntro';
import { useCountdown } from './useCountdown';
import { useFailureText } from './useFailureText';

export interface SentCode {
  email: string;
  resendAfterSeconds: number;
}

interface Props {
  title: string;
  sent: SentCode;
  onChangeEmail: () => void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns the code in `text`. A whole code pasted after `previousCode` replaces it. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  return addedDigits.length === SIGN_IN_CODE_LENGTH
    ? addedDigits
    : digits.slice(0, SIGN_IN_CODE_LENGTH);
}

export function CodeStep({ title, sent: { email, resendAfterSeconds }, onChangeEmail }: Props) {
  const { t } = useTranslation('account');
  const { language } = useFormat();
  const { session, toasts } = useServices();
  const failureText = useFailureText();
  const { secondsLeft, restart } = useCountdown(resendAfterSeconds);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const [isResending, setIsResending] = useState(false);
  const isSignedIn = useSession(({ token }) => token !== null);

  // Disabled after sign-in, when SignInScreen calls goBack.
  useSystemBack(isSignedIn ? undefined : onChangeEmail);

  async function verifyCode(digits: string) {
    if (isVerifying) return;
    if (digits.length !== SIGN_IN_CODE_LENGTH) return setError(t('signIn.codeIncomplete'));
    setError(null);
    setIsVerifying(true);
    const result = await session.verifyCode(email, digits, language);
    if (result.ok) return toasts.show(t('signIn.done', { email }));
    setIsVerifying(false);
    setError(failureText(result.failure));
    // A code that never reached the server is kept, to be sent again with one tap.
    if (result.failure.code === 'code_wrong' || result.failure.code === 'code_expired') setCode('');
  }

  function handleCodeChange(text: string) {
    const digits = extractCode(text, code);
    if (digits === code) return;
    setCode(digits);
    setError(null);
    if (digits.length === SIGN_IN_CODE_LENGTH) void verifyCode(digits);
  }

  async function resendCode() {
    setError(null);
    setIsResending(true);
    const result = await session.requestCode(email, language);
    setIsResending(false);
    if (result.ok) {
      setCode('');
      restart(result.value.resendAfterSeconds);
      toasts.show(t('signIn.resent'));
    } else {
      restart(result.failure.retryAfterSeconds ?? 0);
      setError(failureText(result.failure));
    }
  }

  return (
    <Screen
      variant="form"
      header={<Header title={title} back onBack={onChangeEmail} />}
      footer={
        <Button
          label={t('signIn.title')}
          busy={isVerifying}
          onPress={() => void verifyCode(code)}
        />
      }
    >
      <StepIntro heading={t('signIn.checkMail')} message={t('signIn.codeSent', { email })} />
      <CodeField
        value={code}
        error={error}
        onChangeText={handleCodeChange}
        onSubmit={() => void verifyCode(code)}
      />
      <View>
        {secondsLeft > 0 ? (
          <View style={styles.countdown}>
            <Text variant="smallStrong" color="quiet" align="center">
              {t('signIn.resendIn', { time: formatCountdown(secondsLeft) })}
            </Text>
          </View>
        ) : (
          <Button
            variant="quiet"
            compact
            label={t('signIn.resend')}
            busy={isResending}
            onPress={() => void resendCode()}
          />
        )}
        <Button variant="quiet" compact label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
