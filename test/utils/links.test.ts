import fc from 'fast-check';
import { splitByLinks } from '../../src/utils/links';

const listUrls = text => splitByLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  [
    'Pay at https://pay.example.com/trip?id=4.',
    'https://pay.example.com/trip?id=4',
  ],
  ['Book online (www.example.org/clubs).', 'https://www.example.org/clubs'],
  ['Ask office@example.sch.uk, please', 'mailto:office@example.sch.uk'],
])('finds the link in %j', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'Bring £12.50, e.g. in coins',
  'file:///notes.txt',
  'ftp://example.com',
])('finds no link in %j', text => {
  expect(listUrls(text)).toEqual([]);
});

test('the segments concatenate to the original text', () => {
  const textArbitrary = fc
    .array(
      fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.webUrl(),
        fc.emailAddress(),
        fc.constant('\r\n'),
      ),
    )
    .map(parts => parts.join(' '));
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(
        splitByLinks(text)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 20270107 },
  );
});
