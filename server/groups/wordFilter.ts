import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { fold } from '../../domain/text';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Names and everyday words of Europe's languages that are spelt like an English obscenity. */
const INNOCENT_WORDS = new Set(
  `abo bich cock cocks cum danal dick dicker dicky dyke dykes fack fager fanal fk fock fu hooker
   kanal kike negro negros retard sanal semen sex sexy tiit tit`.split(/\s+/),
);

/** The library knows only English. These are the commonest insults in the app's other languages. */
const OTHER_LANGUAGES = new Set(
  `arschloch fotze hurensohn wichser connard connasse encule salope cabron gilipollas maricon puta
   coglione puttana stronzo vaffanculo caralho paneleiro chuj kurwa skurwysyn klootzak kutwijf`.split(
    /\s+/,
  ),
);

/** No name contains these, so they count inside a longer word too. */
const NEVER_INNOCENT = /fuck|nigger|bitch|blowjob|cocksuck|faggot|bullshit/;

/** What may follow an obscenity and leave it one. */
const ENDINGS = /^(s|es|t?y|ed|ers?|ing|holes?|heads?|face|hat|bag|wipe)?$/;

/** Letters, with the digits and signs that stand in for them. */
const WORD = /[\p{L}\p{N}@$*|]+(?:![\p{L}\p{N}]+)*/gu;

function isObsceneWord(word: string): boolean {
  if (NEVER_INNOCENT.test(word) || OTHER_LANGUAGES.has(word)) return true;
  // Read as letters, a number such as 455 would match.
  if (INNOCENT_WORDS.has(word) || !/\p{L}/u.test(word)) return false;
  return matcher
    .getAllMatches(word)
    .some(match => match.startIndex === 0 && ENDINGS.test(word.slice(match.endIndex + 1)));
}

/**
 * The library also matches inside words, which would turn away Assunta, Cumali and Fagerlund. So
 * only a match that makes up a whole word counts. What gets past this can be reported.
 */
export function isObscene(text: string): boolean {
  const plain = fold(text).replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  const words = plain.match(WORD) ?? [];
  return words.some(word => isObsceneWord(word) || isObsceneWord(word.replace(/\d+$/, '')));
}
