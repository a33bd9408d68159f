import type { Pool } from 'pg';
import { emailSchema } from '../domain/account/schemas';
import { migrate } from '../server/db/migrate';
import { createPool } from '../server/db/pool';
import { readEnvironment, runCommand, SetupError } from '../server/environment';
import {
  banAccount,
  dismissReport,
  listReports,
  unbanAccount,
  type Report,
} from '../server/groups/moderation';
import { storageSchema } from '../server/settings';

const USAGE = `Usage: npm run moderate -- <command>
  reports            List the open reports
  dismiss <number>   Close a report and do nothing else
  ban <e-mail>       Shut an account out and take it out of all its groups
  unban <e-mail>     Let it sign in again. Its seats do not come back`;

function describeReport(report: Report): string {
  const title =
    report.groupTitle === null ? 'an untitled group' : JSON.stringify(report.groupTitle);
  return [
    `#${report.id}  ${report.createdAt.toISOString()}  ${report.reason}`,
    `  ${report.email}, as ${JSON.stringify(report.displayName)} in ${title}`,
    `  reported by ${report.reporterEmail ?? 'a deleted account'}`,
  ].join('\n');
}

async function done(wasFound: Promise<boolean>, success: string, missing: string) {
  if (!(await wasFound)) throw new SetupError(`There is no ${missing}.`);
  return success;
}

/** The work that the arguments ask for. It resolves to what to print. */
function readCommand([command = 'reports', argument, ...rest]: string[]) {
  if (rest.length > 0) throw new SetupError(USAGE);
  const email = emailSchema.safeParse(argument).data;
  const number = /^#?(\d{1,15})$/.exec(argument ?? '')?.[1];

  if (command === 'reports' && !argument) {
    return async (pool: Pool) =>
      (await listReports(pool)).map(describeReport).join('\n') || 'No open reports.';
  }
  if (command === 'dismiss' && number) {
    return (pool: Pool) =>
      done(
        dismissReport(pool, Number(number)),
        `Dismissed report #${number}.`,
        `report #${number}`,
      );
  }
  if (command === 'ban' && email) {
    return (pool: Pool) =>
      done(banAccount(pool, email, new Date()), `Banned ${email}.`, `account for ${email}`);
  }
  if (command === 'unban' && email) {
    return (pool: Pool) =>
      done(unbanAccount(pool, email), `Unbanned ${email}.`, `account for ${email}`);
  }
  throw new SetupError(USAGE);
}

await runCommand(async () => {
  const work = readCommand(process.argv.slice(2));
  const { DATABASE_URL } = readEnvironment(storageSchema, process.env);
  await migrate(DATABASE_URL);
  const pool = createPool(DATABASE_URL);
  console.log(await work(pool).finally(() => pool.end()));
});
