import type { X509Certificate } from 'node:crypto';
import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { NotGenuine, StoreFault } from '../verifier';
import type { AppleConnection, AppleEnvironment, AppleSettings } from './connection';

/** A sandbox notification has no app id, so it fails on that before its environment is compared. */
const MAY_BE_SANDBOX = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

class PatientVerifier extends SignedDataVerifier {
  /** The library takes an answer that it cannot parse, such as "try later", for a bad signature. */
  protected override async checkOCSPStatus(certificate: X509Certificate, issuer: X509Certificate) {
    await super.checkOCSPStatus(certificate, issuer).catch((error: unknown) => {
      if (error instanceof VerificationException) throw error;
      throw new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
    });
  }
}

function explain(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  throw error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ? new StoreFault("Apple's certificate checks gave no answer")
    : new NotGenuine(VerificationStatus[error.status]);
}

/** Opens what Apple signed for this app. App Review buys in the sandbox, so that counts too. */
export function createSignatures(
  { bundleId, appAppleId }: AppleSettings,
  { rootCertificates, onlineChecks }: AppleConnection,
) {
  const verifierFor = (environment: AppleEnvironment) =>
    new PatientVerifier(rootCertificates, onlineChecks, environment, bundleId, appAppleId);
  const production = verifierFor(Environment.PRODUCTION);
  const sandbox = verifierFor(Environment.SANDBOX);

  function open<Payload>(decode: (verifier: SignedDataVerifier) => Promise<Payload>) {
    return decode(production)
      .catch((error: unknown) => {
        if (error instanceof VerificationException && MAY_BE_SANDBOX.includes(error.status)) {
          return decode(sandbox);
        }
        throw error;
      })
      .catch(explain);
  }

  return {
    openTransaction: (signed: string) => open(each => each.verifyAndDecodeTransaction(signed)),
    openNotification: (signed: string) => open(each => each.verifyAndDecodeNotification(signed)),
  };
}
