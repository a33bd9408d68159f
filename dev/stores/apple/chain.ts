import 'reflect-metadata';
import type { webcrypto } from 'node:crypto';
import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
/** Apple's verifier insists on these two marks. */
const INTERMEDIATE_MARK = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_MARK = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);
const AUTHORITY = new BasicConstraintsExtension(true, undefined, true);

interface Issuer {
  subject: string;
  privateKey: webcrypto.CryptoKey;
}

async function issue(name: string, extensions: Extension[], issuer?: Issuer) {
  const subject = `CN=Local App Store ${name}`;
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ES256, false, [
    'sign',
    'verify',
  ]);
  const { rawData } = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ES256,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(rawData) };
}

/** Three certificates shaped like Apple's. Their keys never leave this process. */
export async function createChain(ocspUrl?: string) {
  const ocsp = ocspUrl ? [new AuthorityInfoAccessExtension({ ocsp: ocspUrl })] : [];
  const root = await issue('Root', [AUTHORITY]);
  const intermediate = await issue('Intermediate', [AUTHORITY, INTERMEDIATE_MARK, ...ocsp], root);
  const leaf = await issue('Signer', [LEAF_MARK, ...ocsp], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    sign: (payload: object) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
