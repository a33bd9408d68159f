import { tidyLine, visibleCharacters } from '../../../domain/text';

/** A field's counter, counting as the server will. */
export function lineCounter(text: string, max: number) {
  return { length: visibleCharacters(tidyLine(text)).length, max };
}
