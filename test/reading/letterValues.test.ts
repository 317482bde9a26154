import { listLetterValues } from '../../src/reading/model/listLetterValues';
import { parseBlocks } from '../rules/parseBlocks';
import { createChild, TODAY } from '../rules/readLetter';
import { runTaskSync } from '../rules/runTaskSync';

test('a clause lists its dates, amounts and children, whether or not it asks for anything', () => {
  const values = runTaskSync(
    listLetterValues(
      {
        blocks: parseBlocks('Year 4 get £5 on 4 May 2027.'),
        sentDate: null,
        sender: null,
      },
      {
        today: TODAY,
        locale: 'en-GB',
        sentDateOverride: null,
        children: [
          createChild('Sam', { yearGroup: 'Year 4' }),
          createChild('Mia', { yearGroup: 'Year 1' }),
        ],
      },
    ),
  );
  expect(values).toMatchObject([
    {
      sentence: 'Year 4 get £5 on 4 May 2027.',
      dates: [{ value: '2027-05-04', range: { start: 17, end: 27 } }],
      amounts: [
        {
          value: { minorUnits: 500, currency: 'GBP' },
          range: { start: 11, end: 13 },
        },
      ],
      childIds: ['Sam'],
    },
  ]);
});
