import { loadBlocks, loadContents } from './support/letters';

const LETTER = `Farm trip

Year 4 will visit the farm on Tuesday, 2
February. Please pay £12.50 by the end of
this week.

- packed lunch
- wellies
`;
const EXPECTED_BLOCKS = [
  '# Farm trip',
  'Year 4 will visit the farm on Tuesday, 2 February. Please pay £12.50 by the end of this week.',
  '- packed lunch',
  '- wellies',
];

test.each([
  ['LF line ends', LETTER],
  ['CRLF line ends', LETTER.replace(/\n/g, '\r\n')],
  ['CR line ends', LETTER.replace(/\n/g, '\r')],
  ['a UTF-8 byte-order mark', `\ufeff${LETTER}`],
  ['UTF-16', Buffer.from(`\ufeff${LETTER}`, 'utf16le')],
  ['non-breaking spaces', LETTER.replace(/ /g, '\u00a0')],
  ['zero-width spaces', LETTER.replace(/ /g, ' \u200b')],
  ['trailing spaces', LETTER.replace(/\n/g, '  \t\n')],
  ['quote marks', LETTER.replace(/^/gm, '> > ')],
])('text with %s gives the same blocks', async (_, content) => {
  expect(await loadBlocks(content)).toEqual(EXPECTED_BLOCKS);
});

test('a bare list stays one entry a line, with no heading', async () => {
  const lines = [
    'Your child will need:',
    'A roadworthy bike with two working brakes',
    'Helmet',
    'Gloves',
  ];
  expect(
    await loadBlocks([...lines, '', 'Bikes stay in the shed.'].join('\n')),
  ).toEqual([...lines, 'Bikes stay in the shed.']);
});

test('diary lines of similar length are not joined', async () => {
  const lines = [
    'Monday 18 January - Year 4 visit the library',
    'Tuesday 19 January - Year 1 visit the church.',
  ];
  expect(await loadBlocks(lines.join('\n'))).toEqual(lines);
});

test('chat messages are not joined', async () => {
  const lines = [
    '[07/01/2027, 19:58] Jo: did anyone find a purple hoodie',
    '[07/01/2027, 20:01] Al: Not here, sorry.',
  ];
  expect(await loadBlocks(lines.join('\n'))).toEqual(lines);
});

test.each([
  ['tabs', 'Date\tEvent\n5 Feb\tDisco'],
  ['runs of spaces', 'Date     Event\n5 Feb    Disco'],
  ['Markdown pipes', '| Date | Event |\n| --- | --- |\n| 5 Feb | **Disco** |'],
])('%s separate table cells', async (_, text) => {
  expect(await loadBlocks(text)).toEqual(['| Date | Event', '| 5 Feb | Disco']);
});

test('Markdown and HTML leftovers are removed, and link addresses kept', async () => {
  const post =
    '![poster](/2027-01-02.jpg)\n\n**Fair**\n\nIt is on **4 March**.&nbsp;[Book here](https://example.org/b).<br>';
  expect(await loadBlocks(post)).toEqual([
    '# Fair',
    'It is on 4 March. Book here (https://example.org/b).',
  ]);
});

test('front matter gives the title and the sent date', async () => {
  const { document } = await loadContents(
    '---\ntitle: "Clubs"\ndate: 2027-01-05 20:41\n---\nClubs restart soon.',
  );
  expect(document.sentDate).toBe('2027-01-05');
  expect(document.blocks[0]).toEqual({ type: 'heading', text: 'Clubs' });
});

test.each([
  '05 January 2027 11:17',
  'Tuesday, January 5, 2027 3:18 PM',
  'Tue, 5th Jan 2027 at 15:34',
])(
  'a pasted email sent "%s" gives its date, sender and subject',
  async sent => {
    const { document } = await loadContents(
      `From: Office <office@example.org>\nSent: ${sent}\nTo: me\nSubject: FW: Disco\n\nIt is tomorrow.`,
    );
    expect(document).toEqual({
      sentDate: '2027-01-05',
      sender: 'Office <office@example.org>',
      blocks: [
        { type: 'heading', text: 'Disco' },
        { type: 'paragraph', text: 'It is tomorrow.' },
      ],
    });
  },
);

test('an all-numeric sent date is left for the rules to order', async () => {
  expect(
    await loadBlocks('From: Office\nSent: 05/06/2027\n\nIt is tomorrow.'),
  ).toEqual(['Sent: 05/06/2027', 'It is tomorrow.']);
});

test('the Date, From and To of an event are not email headers', async () => {
  const lines = ['Date: 12 March 2027', 'From: 9am', 'To: 3pm'];
  expect(await loadBlocks(lines.join('\n'))).toEqual(lines);
});

test('a month in a diary typed in lower case stays on its own line', async () => {
  expect(
    await loadBlocks('27th - census day lunch\nfebruary\n3rd - disco'),
  ).toContain('# february');
});

test('a hard-wrapped sentence in capitals is rejoined', async () => {
  const lines = [
    'BEFORE YOUR CHILD CAN TAKE PART, PLEASE FILL IN THE',
    'CONSENT FORM HERE',
  ];
  expect(await loadBlocks(lines.join('\n'))).toEqual([lines.join(' ')]);
});
