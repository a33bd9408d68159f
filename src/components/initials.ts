import { visibleCharacters } from '../../domain/text';

const WORD = /[\p{L}\p{N}]\S*/gu;

/** Up to two initials. A name with no letters, such as an emoji, gives its first symbol. */
export function initials(name: string): string {
  const [first = name.trim(), ...others] = name.match(WORD) ?? [];
  return [first, ...others.slice(-1)]
    .map(word => visibleCharacters(word)[0])
    .join('')
    .toUpperCase();
}
