import fc from 'fast-check';
import { buildSegments } from '../../src/reading/layout/segments';
import { createPhoneReader } from '../../src/services/phone/reader';

const RUN = { text: 'Trip ', x: 10, y: 20, width: 30, height: 5 };
const PAGE = { width: 100, height: 200, runs: [RUN] };

function readPage(overrides, method = 'extractPdfPage') {
  const nativePage = { ...PAGE, rotation: 0, ...overrides };
  const reader = createPhoneReader({ [method]: async () => nativePage });
  return reader[method]('/inbox/0.pdf', 0);
}

test.each([0, 3.5, -12, 360])(
  'leaves a page at %d degrees as it is',
  async rotation => {
    expect(await readPage({ rotation })).toEqual(PAGE);
  },
);

test.each([
  [90, { x: 175, y: 10, width: 5, height: 30 }],
  [86.5, { x: 175, y: 10, width: 5, height: 30 }],
  [180, { x: 60, y: 175, width: 30, height: 5 }],
  [-178, { x: 60, y: 175, width: 30, height: 5 }],
  [270, { x: 20, y: 60, width: 5, height: 30 }],
  [-90, { x: 20, y: 60, width: 5, height: 30 }],
])('rotates boxes clockwise for %d degrees', async (rotation, expectedBox) => {
  const { runs } = await readPage({ rotation });
  expect(runs).toEqual([{ text: 'Trip ', ...expectedBox }]);
});

test.each(['extractPdfPage', 'recognizePdfPage', 'recognizeImage'])(
  '%s swaps the dimensions of a sideways page',
  async method => {
    expect(await readPage({ rotation: 90 }, method)).toMatchObject({
      width: 200,
      height: 100,
    });
  },
);

test('opposite rotations cancel out', async () => {
  const run = fc.record({
    text: fc.constant('word '),
    x: fc.nat(50),
    y: fc.nat(100),
    width: fc.nat(50),
    height: fc.nat(100),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(run),
      fc.integer({ min: -8, max: 8 }),
      async (runs, turnCount) => {
        const rotated = await readPage({ runs, rotation: 90 * turnCount });
        const restored = await readPage({
          ...rotated,
          rotation: -90 * turnCount,
        });
        expect(restored).toEqual({ ...PAGE, runs });
      },
    ),
    { seed: 1 },
  );
});

test('keeps words apart in the layout when their boxes touch', async () => {
  const runs = ['Pay', 'by', 'Friday'].map((text, index) => ({
    ...RUN,
    text,
    x: index * RUN.width,
  }));
  const page = await readPage({ runs }, 'recognizeImage');
  expect(buildSegments(page.runs)).toMatchObject([{ text: 'Pay by Friday' }]);
});

test('trims the line ends that PDFKit includes and removes blank runs', async () => {
  const runs = [
    { ...RUN, text: 'Trip \n' },
    { ...RUN, text: ' ' },
  ];
  expect(await readPage({ runs })).toEqual(PAGE);
});

test.each([
  ['countPdfPages', ['/inbox/0.pdf']],
  ['extractPdfPage', ['/inbox/0.pdf', 3]],
  ['recognizePdfPage', ['/inbox/0.pdf', 3]],
  ['recognizeImage', ['/inbox/0.jpg']],
  ['isModelAvailable', []],
  ['runModel', ['instructions', 'letter']],
])('%s forwards its arguments', async (method, args) => {
  const nativeMethod = jest.fn(async () => ({ ...PAGE, rotation: 0 }));
  await createPhoneReader({ [method]: nativeMethod })[method](...args);
  expect(nativeMethod).toHaveBeenCalledWith(...args);
});

test('keeps the error code of a password-protected PDF', async () => {
  const error = Object.assign(new Error('Locked'), { code: 'locked' });
  const reader = createPhoneReader({
    extractPdfPage: () => Promise.reject(error),
  });
  await expect(reader.extractPdfPage('/inbox/0.pdf', 0)).rejects.toMatchObject({
    code: 'locked',
  });
});
