import {
  assignIncrementingIds,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { ApiError } from '../platform/errors';

const dictionary = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** No name holds these by chance, so they count inside a longer word too. */
const unmistakable = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(
    ['fuck', 'nigger', 'faggot', 'asshole', 'cocksuck', 'blowjob'].map(parseRawPattern),
  ),
  ...englishRecommendedTransformers,
});

/** In the dictionary, but also people's names or words from well-known titles. */
const INNOCENT = new Set(
  `abo abeed ass asser asses assing bastard bastards cock cocker cocking cocks cum cuming cumming cummings
  dick dicker dickes dicks dicky dik dyke dykes fack feck felch fick ficker fock focker fockers fu fuk fuku
  hooker hookers kike negro phuc phuk scat semen sex sexes sexy tit`.split(/\s+/),
);

const ENDING = /^(.?(ing|ers?|ed|y)|e?s|head|hole|face|bag)?\d*$/i;

function isOffensiveWord(word: string): boolean {
  const stem = word.replace(/\d+$/, '');
  if (!stem || INNOCENT.has(stem.toLowerCase())) return false;
  // Only a whole word counts, which spares Hitchcock, Dickens and Yamashita.
  return dictionary
    .getAllMatches(word)
    .some(({ startIndex, endIndex }) => startIndex === 0 && ENDING.test(word.slice(endIndex + 1)));
}

export function isOffensive(text: string): boolean {
  const words = text.match(/[\p{L}\p{M}\p{N}@$*]+/gu) ?? [];
  return words.some((word) => unmistakable.hasMatch(word) || isOffensiveWord(word));
}

/** For text that other people will see. `field` names it in the refusal, such as "handle". */
export function refuseOffensive(text: string, field: string): void {
  if (isOffensive(text))
    throw new ApiError(
      400,
      `offensive_${field}`,
      `That ${field} breaks the community rules. Choose another.`,
    );
}
