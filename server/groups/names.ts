import type { Member } from '../../domain/groups/schemas';
import { Refusal } from '../../domain/refusals';
import { fold, MAX_NAME_LENGTH, visibleCharacters } from '../../domain/text';
import { isObscene } from './wordFilter';

/** Names that differ only in case, accents or unseen characters would be mixed up on the board. */
const nameKey = (name: string) => fold(name).replace(/\p{Default_Ignorable_Code_Point}/gu, '');

function numbered(name: string, number: number): string {
  const ending = ` ${number}`;
  const stem = visibleCharacters(name.replace(/ \d{1,2}$/, ''));
  const kept = stem.slice(0, MAX_NAME_LENGTH - ending.length).join('');
  return kept.trimEnd() + ending;
}

/** Refuses a name that is obscene or that one of `others` has, and then suggests a free one. */
export function requireUsableName(name: string, others: Member[]): void {
  if (isObscene(name)) throw new Refusal('name_not_allowed');

  const taken = new Map(others.map(({ displayName }) => [nameKey(displayName), displayName]));
  const namesake = taken.get(nameKey(name));
  if (namesake === undefined) return;

  let number = 2;
  while (taken.has(nameKey(numbered(namesake, number)))) number += 1;
  throw new Refusal('name_taken', { suggestion: numbered(namesake, number) });
}
