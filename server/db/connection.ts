import { Client, DatabaseError } from 'pg';
import { SetupError } from '../environment';
import { isDatabaseFault } from './faults';
import { CONNECT_TIMEOUT_MS } from './pool';

const EXAMPLE = '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/sofajury';

/** pg's message when the server asks for a password and DATABASE_URL has none. */
const MISSING_PASSWORD_MESSAGE = /client password must be a/;

function describeConnectionError(error: unknown, { host, port, user }: Client): string {
  if (isDatabaseFault(error) && !(error instanceof DatabaseError)) {
    return `PostgreSQL cannot be reached at ${host}:${port}.
Start it, or give its address in the environment or in .env:`;
  }
  const message = error instanceof Error ? error.message : String(error);
  const reason = MISSING_PASSWORD_MESSAGE.test(message) ? 'a password is required' : message;
  return `PostgreSQL at ${host}:${port} refused the login as "${user}" (${reason}).
Give a user, password and database that it accepts, in the environment or in .env:`;
}

function createClient(databaseUrl: string): Client {
  try {
    return new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
  } catch {
    throw new SetupError(
      `DATABASE_URL is not a valid address. Percent-encode any # / ? in the password:\n${EXAMPLE}`,
    );
  }
}

/** Lends a connection of its own for set-up work. If none can be made, says how to fix that. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = createClient(databaseUrl);
  // The running query reports a lost connection.
  client.on('error', () => {});
  try {
    await client.connect().catch((error: unknown) => {
      throw new SetupError(`${describeConnectionError(error, client)}\n${EXAMPLE}`, {
        cause: error,
      });
    });
    return await work(client);
  } finally {
    await client.end();
  }
}
