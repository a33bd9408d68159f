import { existsSync } from 'node:fs';
import type * as z from 'zod';

export type Environment = Record<string, string | undefined>;

/** A fault that whoever ran the command can put right. It is printed with no stack trace. */
export class SetupError extends Error {}

/** Reads settings, treating an empty one as absent, and names all that are missing or wrong. */
export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return given[name] === undefined ? `  ${name} is missing` : `  ${name}: ${issue.message}`;
  });
  throw new SetupError(['Check these settings (see .env.example):', ...problems].join('\n'));
}

/** Adds the settings in `.env` that the environment does not have already. */
export function loadEnvFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

/** Runs a command-line entry point. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  loadEnvFile();
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
