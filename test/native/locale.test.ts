import { getPhoneLocale } from '../../src/services/phone/locale';

test.each([
  ['en_GB', 'en-GB'],
  ['en-AU', 'en-AU'],
  ['en_US@rg=gbzzzz', 'en-GB'],
  ['en_GB@calendar=gregorian;rg=iezzzz', 'en-IE'],
  ['en_US@fw=mon', 'en-US'],
  ['en-US-u-fw-mon-rg-nzzzzz', 'en-NZ'],
  ['zh-Hans_CA', 'zh-CA'],
  ['cy', 'cy-GB'],
])('reads the identifier %s as %s', (identifier, expectedLocale) => {
  expect(getPhoneLocale({ getIdentifier: () => identifier })).toBe(
    expectedLocale,
  );
});
