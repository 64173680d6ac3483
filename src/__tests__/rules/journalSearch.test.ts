import { buildJournalEntry } from '../../../dev/recordBuilders';
import { createEntryMatcher, createExcerpt } from '../../rules/journalSearch';

function isMatch(text: string, query: string): boolean {
  return createEntryMatcher({ query, type: 'all' })(buildJournalEntry(new Date(), { text }));
}

it.each([
  ['Coffee with Zoë', 'ZOE'],
  ['Coffee with Zoe', 'zoë'],
  ['cafe\u0301', 'café'],
  ['I didn’t panic', "didn't"],
  ['Straße in Łódź', 'strasse lodz'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδός'],
  ['Cost (a lot)', '(a'],
  ['Rain on the skylight', ' skylight  rain '],
])('finds "%s" by "%s"', (text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(isMatch('Rain on the skylight', 'rain snow')).toBe(false);
});

it('marks the matching words of an excerpt', () => {
  expect(createExcerpt('Little Café.', 'cafe')).toEqual([
    { text: 'Little', isMatch: false },
    { text: 'Café.', isMatch: true },
  ]);
});

it('starts an excerpt shortly before a late match', () => {
  const excerpt = createExcerpt(`${'early '.repeat(100)}a b c d target end`, 'target');

  expect(excerpt.map(({ text }) => text).join(' ')).toBe('… a b c d target end');
});
