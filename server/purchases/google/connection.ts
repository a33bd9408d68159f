import { STORE_TIMEOUT_MS, type Transport } from '../verifier';

export interface GoogleSettings {
  packageName: string;
  /** The service account that reads and acknowledges purchases. */
  clientEmail: string;
  privateKey: string;
  /** The service account in whose name Pub/Sub pushes notifications. */
  pushEmail: string;
  pushAudience: string;
}

/** Sends all of a Google client's calls, its token exchange included, through the transport. */
export function clientOptions(transport: Transport) {
  return { transporterOptions: { fetchImplementation: transport, timeout: STORE_TIMEOUT_MS } };
}
