import { DatabaseError } from 'pg';

/**
 * SQLSTATE prefixes: connection, read-only after a failover, login, no database, deadlock,
 * resources, not accepting connections, lock not available, shutdown, system error.
 */
const PASSING_STATES = ['08', '25006', '28', '3D', '40', '53', '55000', '55P03', '57', '58'];

const NETWORK_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** pg gives its own connection errors no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout)|is not queryable$/;

/** Whether the database was at fault, so that the same request may work later. */
export function isDatabaseFault(error: unknown): error is Error {
  if (error instanceof DatabaseError) {
    return PASSING_STATES.some(prefix => error.code?.startsWith(prefix));
  }
  if (!(error instanceof Error)) return false;
  const { code = '', syscall }: NodeJS.ErrnoException = error;
  return syscall === 'connect' || NETWORK_CODES.has(code) || DRIVER_MESSAGES.test(error.message);
}
