import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SIGN_IN_CODE_LENGTH } from '../../../../domain/account/schemas';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useFormat } from '../../../components/useFormat';
import { useServices } from '../../../context/hooks';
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

function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function CodeStep({ title, sent: { email, resendAfterSeconds }, onChangeEmail }: Props) {
  const { t } = useTranslation('account');
  const { language } = useFormat();
  const { session, toasts } = useServices();
  const failureText = useFailureText();
  const { secondsLeft, restart } = useCountdown(resendAfterSeconds);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const [isResending, setIsResending] = useState(false);

  async function check(digits: string) {
    if (isChecking) return;
    if (digits.length !== SIGN_IN_CODE_LENGTH) return setError(t('signIn.codeIncomplete'));
    setError(null);
    setIsChecking(true);
    const result = await session.verifyCode(email, digits, language);
    if (result.ok) return toasts.show(t('signIn.done', { email }));
    setIsChecking(false);
    setError(failureText(result.failure));
    // A code that never reached the server is kept, to be sent again with one tap.
    if (result.failure.code === 'code_wrong' || result.failure.code === 'code_expired') setCode('');
  }

  // The field has no maxLength, which would cut a pasted "123 456" before its space is dropped.
  function type(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setError(null);
    if (digits.length === SIGN_IN_CODE_LENGTH) void check(digits);
  }

  async function resend() {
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
        <Button label={t('signIn.title')} busy={isChecking} onPress={() => void check(code)} />
      }
    >
      <StepIntro heading={t('signIn.checkMail')} message={t('signIn.codeSent', { email })} />
      <TextField
        code
        autoFocus
        label={t('signIn.code')}
        hint={t('signIn.codeHint')}
        error={error}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => void check(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button
        variant="secondary"
        label={
          secondsLeft > 0
            ? t('signIn.resendIn', { time: minutesAndSeconds(secondsLeft) })
            : t('signIn.resend')
        }
        disabled={secondsLeft > 0}
        busy={isResending}
        onPress={() => void resend()}
      />
      <Button variant="quiet" compact label={t('signIn.changeEmail')} onPress={onChangeEmail} />
    </Screen>
  );
}
