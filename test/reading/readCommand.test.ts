import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { readSample, SAMPLES_DIRECTORY } from './support/letters';
import { createMutations } from './support/mutations';

const CHILDREN = [
  {
    name: 'Sam',
    school: 'Oakfield Primary',
    yearGroup: 'Year 4',
    className: 'Badgers',
  },
  {
    name: 'Mia',
    school: 'Oakfield Primary',
    yearGroup: 'Year 1',
    className: 'Robins',
  },
  { name: 'Theo', school: 'Thornbury High', yearGroup: 'Year 8' },
];

/** Its user password is not the empty string, so it cannot be opened unasked. */
const LOCKED_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [] /Count 0>> endobj
trailer <</Root 1 0 R /ID [<00> <00>] /Encrypt
<</Filter /Standard /V 1 /R 2 /P -4 /O (${'o'.repeat(32)}) /U (${'u'.repeat(
  32,
)})>> >>`;

/** The header of a PNG of 30,000 by 30,000 pixels, which would decode to 3.6 GB. */
const HUGE_IMAGE = Buffer.from(
  '89504e470d0a1a0a0000000d4948445200007530000075300806000000',
  'hex',
);

const directory = mkdtempSync(join(tmpdir(), 'coatpeg-read-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runRead(...args) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/cli/read.mts', ...args],
    {
      cwd: join(__dirname, '../..'),
      encoding: 'utf8',
    },
  );
}

function runBatch(contents, ...args) {
  const jobs = contents.map((content, index) => {
    const file = join(directory, `letter-${index}`);
    writeFileSync(file, content);
    return { file, today: '2027-01-07', locale: 'en-GB', children: CHILDREN };
  });
  writeFileSync(join(directory, 'jobs.json'), JSON.stringify(jobs));
  const { status, stdout } = runRead(
    ...args,
    '--batch',
    join(directory, 'jobs.json'),
  );
  expect(status).toBe(0);
  return JSON.parse(stdout);
}

const summarizeChecked = ({ drafts }) =>
  drafts
    .filter(draft => draft.checked)
    .map(({ date, kind, children, amount }) =>
      [date.slice(5), kind, ...children, amount ?? ''].join(' ').trim(),
    )
    .sort();

test('the sample letters give their items', () => {
  const expected = {
    'farm-trip.pdf': [
      '01-15 form Sam',
      '01-15 money Sam 12.5',
      '02-02 event Sam',
      '02-02 kit Sam',
    ],
    'book-day-photo.jpg': ['02-26 kit Mia', '03-04 event Mia', '03-04 kit Mia'],
    'swimming-scan.pdf': [
      '01-14 form Sam',
      '01-18 money Sam 18',
      '01-21 kit Sam',
    ],
    'class-letter.docx': [
      '01-08 kit Mia',
      '01-12 kit Mia',
      '01-25 kit Mia',
      '02-10 event Mia',
      '03-16 event Mia',
    ],
    'parents-evening.eml': [
      '01-22 money Theo 8.5',
      '01-29 form Theo',
      '02-04 event Theo',
    ],
    'clubs.html': [
      '01-19 form Theo',
      '01-26 money Theo 24',
      '02-24 event Theo',
    ],
  };
  expect(
    runBatch(Object.keys(expected).map(readSample)).map(summarizeChecked),
  ).toEqual(Object.values(expected));
});

test('a newsletter gives the same items from whole lines', () => {
  const contents = [readSample('newsletter.pdf')];
  const [items] = runBatch(contents, '--whole-lines').map(summarizeChecked);
  expect(items).toContain('02-15 event Sam Mia');
  expect([items]).toEqual(runBatch(contents).map(summarizeChecked));
});

test('a batch names the cause for each unreadable file', () => {
  const results = runBatch([
    LOCKED_PDF,
    HUGE_IMAGE,
    readSample('farm-trip.pdf').subarray(0, 500),
    readSample('book-day-photo.jpg').subarray(0, 20),
    '',
  ]);
  expect(results.map(result => result.error)).toEqual(
    [
      'password-protected',
      'too many pixels',
      'damaged',
      'damaged',
      'no text',
    ].map(cause => expect.stringContaining(cause)),
  );
});

test('mutations of PDFs and a photo are each read or rejected with a cause', () => {
  const results = runBatch([
    ...createMutations(readSample('farm-trip.pdf'), 15),
    ...createMutations(readSample('newsletter.pdf'), 15),
    ...createMutations(readSample('book-day-photo.jpg'), 4),
  ]);
  expect(
    new Set(results.map(({ error }) => error?.split(':')[0] ?? 'read')),
  ).toEqual(new Set(['read', "This file couldn't be read"]));
});

test('a photo of a ruled table on a tilted page gives every row', () => {
  const canvas = createCanvas(1700, 2400);
  const context = canvas.getContext('2d');
  context.rotate(-0.03);
  context.font = '30px sans-serif';
  context.lineWidth = 2;
  [
    ['Payment', 'Amount', 'Due by'],
    ['Deposit', '£70', '22 January'],
    ['Final payment', '£175', '4 May'],
  ].forEach((cells, row) =>
    cells.forEach((cell, column) => {
      context.strokeRect(200 + 420 * column, 400 + 56 * row, 420, 56);
      context.fillText(cell, 212 + 420 * column, 438 + 56 * row);
    }),
  );
  expect(
    runBatch([canvas.toBuffer('image/png')]).map(summarizeChecked),
  ).toEqual([['01-22 money Sam Mia Theo 70', '05-04 money Sam Mia Theo 175']]);
});

test('a single letter is printed as a table', () => {
  const { stdout } = runRead(
    join(SAMPLES_DIRECTORY, 'farm-trip.pdf'),
    '--child',
    'Sam',
    '--year',
    'Year 4',
    '--today',
    '2027-01-07',
  );
  expect(stdout).toMatch(/^\[x\] +2027-01-15 +money .* Sam +12\.50 GBP$/m);
});

test.each([
  [['absent.pdf'], 'No such file: absent.pdf'],
  [['package.json', '--today', '7/1/27'], 'YYYY-MM-DD'],
  [['package.json', '--year', '4'], '--year must follow a --child'],
])('arguments %j fail with a message', (args, message) => {
  expect(runRead(...args)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});
