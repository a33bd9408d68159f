import { useState } from 'react';
import { useSession } from '../../../context/hooks';
import { CodeStep, type SentCode } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInSteps({ title, reason }: { title: string; reason: string }) {
  const knownEmail = useSession(session => session.profile?.email);
  const [email, setEmail] = useState(knownEmail ?? '');
  const [sent, setSent] = useState<SentCode | null>(null);

  return sent ? (
    <CodeStep title={title} sent={sent} onChangeEmail={() => setSent(null)} />
  ) : (
    <EmailStep title={title} reason={reason} email={email} onType={setEmail} onSent={setSent} />
  );
}
