import type { ReactNode } from 'react';
import { useSession } from '../../context/hooks';
import { SignInSteps } from './signIn/SignInSteps';

interface Props {
  title: string;
  /** One sentence on why this screen needs an account. */
  reason: string;
  children?: ReactNode;
}

/** Signs the user in where they are, so that what they came for, such as an invitation, is kept. */
export function SignInGate({ title, reason, children }: Props) {
  const isSignedIn = useSession(session => session.token !== null);
  return isSignedIn ? children : <SignInSteps title={title} reason={reason} />;
}
