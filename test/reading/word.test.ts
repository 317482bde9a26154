import { strToU8, zipSync } from 'fflate';
import { createScriptedImage } from '../fakes/scriptedReader';
import { createWordFile, loadBlocks } from './support/letters';
import { createPage, placeLines } from './support/pages';

const createRun = (text, properties = '') =>
  `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
const createParagraph = text => `<w:p>${createRun(text)}</w:p>`;

function createTextBox(
  text,
  { x = 0, y = 0, zIndex = 1, fill = 'a:solidFill' },
) {
  const content = `<w:txbxContent>${createParagraph(text)}</w:txbxContent>`;
  return `<w:p><w:r><mc:AlternateContent><mc:Choice><wp:anchor relativeHeight="${zIndex}">
    <wp:positionH relativeFrom="page"><wp:posOffset>${x}</wp:posOffset></wp:positionH>
    <wp:positionV relativeFrom="page"><wp:posOffset>${y}</wp:posOffset></wp:positionV>
    <wp:extent cx="100" cy="100"/><${fill}/>${content}</wp:anchor></mc:Choice>
    <mc:Fallback>${content}</mc:Fallback></mc:AlternateContent></w:r></w:p>`;
}

const loadBody = (...parts) => loadBlocks(createWordFile(parts.join('')));

test('words split across runs are rejoined', async () => {
  const runs = ['Pay £1', '2 by Fri', 'day 5', 'th', ' May.'].map(text =>
    createRun(text),
  );
  expect(await loadBody(`<w:p>${runs.join('')}</w:p>`)).toEqual([
    'Pay £12 by Friday 5th May.',
  ]);
});

test('a bold paragraph is a heading, and a numbered one a list item', async () => {
  expect(
    await loadBody(
      `<w:p>${createRun('Things to pack:', '<w:b/>')}</w:p>`,
      `<w:p><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>${createRun(
        'Torch',
      )}</w:p>`,
    ),
  ).toEqual(['# Things to pack:', '- Torch']);
});

test('a table keeps its empty cells', async () => {
  const cells = ['5 Feb', '', 'Disco'].map(
    text => `<w:tc>${createParagraph(text)}</w:tc>`,
  );
  expect(
    await loadBody(`<w:tbl><w:tr>${cells.join('')}</w:tr></w:tbl>`),
  ).toEqual(['| 5 Feb |  | Disco']);
});

test('deleted and hidden text is skipped', async () => {
  const runs = [
    createRun('It is on '),
    `<w:del>${createRun('3 May')}</w:del>`,
    createRun('4 May', '<w:vanish/>'),
    createRun('5 May.'),
  ];
  expect(await loadBody(`<w:p>${runs.join('')}</w:p>`)).toEqual([
    'It is on 5 May.',
  ]);
});

test('text boxes are read once each, in page order', async () => {
  expect(
    await loadBody(
      createTextBox('Right.', { x: 200 }),
      createTextBox('Lower left.', { y: 200 }),
      createTextBox('Upper left.', {}),
    ),
  ).toEqual(['Upper left.', 'Lower left.', 'Right.']);
});

test('a text box under an opaque one is skipped', async () => {
  expect(
    await loadBody(
      createTextBox('Old.', {}),
      createTextBox('New.', { zIndex: 2 }),
    ),
  ).toEqual(['New.']);
});

test('a text box under a transparent one is kept', async () => {
  expect(
    await loadBody(
      createTextBox('Lower.', {}),
      createTextBox('Upper.', { zIndex: 2, fill: 'a:noFill' }),
    ),
  ).toEqual(['Lower.', 'Upper.']);
});

test('text boxes at one position on different pages are both kept', async () => {
  expect(
    await loadBody(
      createTextBox('First.', {}),
      '<w:p><w:r><w:br w:type="page"/></w:r></w:p>',
      createTextBox('Second.', { zIndex: 2 }),
    ),
  ).toEqual(['First.', 'Second.']);
});

test('the page header and link addresses are included', async () => {
  const file = createWordFile(
    `<w:p><w:hyperlink r:id="a">${createRun('Book here')}</w:hyperlink></w:p>`,
    {
      'word/header1.xml': createParagraph('Oakfield Primary'),
      'word/_rels/document.xml.rels':
        '<Relationship Id="a" Target="https://example.org/b"/>',
    },
  );
  expect(await loadBlocks(file)).toEqual([
    '# Oakfield Primary',
    'Book here (https://example.org/b)',
  ]);
});

test('a document that is only a picture is recognized', async () => {
  const file = zipSync({
    'word/document.xml': strToU8('<w:document/>'),
    'word/media/image1.png': new Uint8Array(
      createScriptedImage(createPage(placeLines(50, 200, ['Pay by 5 May.']))),
    ),
  });
  expect(await loadBlocks(file)).toEqual(['Pay by 5 May.']);
});
