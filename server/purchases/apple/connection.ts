import type { Environment } from '@apple/app-store-server-library';
import type { Transport } from '../verifier';

/** The library's other two environments skip the signature check, so they are never used. */
export type AppleEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

export interface AppleSettings {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
}

export interface AppleConnection {
  rootCertificates: Buffer[];
  /** Asks whether the signing certificates have been revoked. */
  onlineChecks: boolean;
  transport: Transport;
}

/** Apple Root CA - G3, valid until 2039-04-30: https://www.apple.com/certificateauthority/ */
const APPLE_ROOT = `
MIICQzCCAcmgAwIBAgIILcX8iNLFS5UwCgYIKoZIzj0EAwMwZzEbMBkGA1UEAwwSQXBwbGUgUm9vdCBD
QSAtIEczMSYwJAYDVQQLDB1BcHBsZSBDZXJ0aWZpY2F0aW9uIEF1dGhvcml0eTETMBEGA1UECgwKQXBw
bGUgSW5jLjELMAkGA1UEBhMCVVMwHhcNMTQwNDMwMTgxOTA2WhcNMzkwNDMwMTgxOTA2WjBnMRswGQYD
VQQDDBJBcHBsZSBSb290IENBIC0gRzMxJjAkBgNVBAsMHUFwcGxlIENlcnRpZmljYXRpb24gQXV0aG9y
aXR5MRMwEQYDVQQKDApBcHBsZSBJbmMuMQswCQYDVQQGEwJVUzB2MBAGByqGSM49AgEGBSuBBAAiA2IA
BJjpLz1AcqTtkyJygRMc3RCV8cWjTnHcFBbZDuWmBSp3ZHtfTjjTuxxEtX/1H7YyYl3J6YRbTzBPEVoA
/VhYDKX1DyxNB0cTddqXl5dvMVztK517IDvYuVTZXpmkOlEKMaNCMEAwHQYDVR0OBBYEFLuw3qFYM4ia
pIqZ3r6966/ayySrMA8GA1UdEwEB/wQFMAMBAf8wDgYDVR0PAQH/BAQDAgEGMAoGCCqGSM49BAMDA2gA
MGUCMQCD6cHEFl4aXTQY2e3v9GwOAEZLuN+yRhHFD/3meoyhpmvOwgPUnPWTxnS4at+qIxUCMG1mihDK
1A3UT82NQz60imOlM27jbdoXt2QfyFMm+YhidDkLF1vLUagM6BgD56KyKA==`;

export const REAL_APP_STORE: AppleConnection = {
  rootCertificates: [Buffer.from(APPLE_ROOT, 'base64')],
  onlineChecks: true,
  transport: fetch,
};
