import type * as z from 'zod';
import { Refusal } from '../../domain/refusals';

const MAX_DEPTH = 12;
const LONE_SURROGATE = /\p{Surrogate}/u;

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
function isStorable(value: unknown, depth: number): boolean {
  if (typeof value === 'string') return !value.includes('\0') && !LONE_SURROGATE.test(value);
  if (typeof value !== 'object' || value === null) return true;
  if (depth > MAX_DEPTH || ArrayBuffer.isView(value)) return false;
  if (Array.isArray(value)) return value.every(item => isStorable(item, depth + 1));
  return Object.entries(value).every(
    ([key, item]) => isStorable(key, depth) && isStorable(item, depth + 1),
  );
}

export function invalidField(path: string, reason = 'Invalid input'): Refusal {
  return new Refusal('invalid_request', { message: `${path}: ${reason}`.slice(0, 200) });
}

export function refuseUnstorable(input: unknown): void {
  if (!isStorable(input, 0)) throw invalidField('/', 'Malformed text, or nested too deeply');
}

/** Checks input that no route schema has seen, such as a socket event's. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  refuseUnstorable(input);
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalidField(`/${issue?.path.join('/')}`, issue?.message);
}
