/** Matches journal entries regardless of letter case and accents, and excerpts the match. */
import type { EntryFilter } from '../types/journal';
import type { JournalEntry } from '../types/records';

const EXCERPT_WORD_COUNT = 60;
const LEADING_WORD_COUNT = 4;

/** Characters that Unicode decomposition leaves alone, with what a user types for them. */
const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_CHARACTERS = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED_CHARACTERS, (character) => PLAIN_FORMS[character] ?? '');
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

/** An entry matches when it has the filter's type and contains every word of the query. */
export function createEntryMatcher({ query, type }: EntryFilter): (entry: JournalEntry) => boolean {
  const terms = splitWords(foldText(query));
  return (entry) => {
    if (type !== 'all' && entry.type !== type) return false;
    if (terms.length === 0) return true;
    const foldedText = foldText(entry.text);
    return terms.every((term) => foldedText.includes(term));
  };
}

/** Returns the opening words of `text`, or those around the first match of `query`. */
export function createExcerpt(text: string, query: string): ExcerptWord[] {
  const terms = splitWords(foldText(query));
  const isMatch = (word: string): boolean => terms.some((term) => foldText(word).includes(term));
  const words = splitWords(text);
  const matchIndex = words.findIndex(isMatch);
  const startIndex = matchIndex > 2 * LEADING_WORD_COUNT ? matchIndex - LEADING_WORD_COUNT : 0;
  const excerpt = words
    .slice(startIndex, startIndex + EXCERPT_WORD_COUNT)
    .map((word) => ({ text: word, isMatch: isMatch(word) }));
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...excerpt] : excerpt;
}
