import fc from 'fast-check';

import { extractCode } from './sign-in-code';

describe('extractCode', () => {
  it.each([
    ['keeps an incomplete code', '012', '012'],
    ['drops separators', ' 012 345\n', '012345'],
    ['ignores a seventh digit', '0123456', '012345'],
    ['finds the code among other numbers', 'Valid for 10 minutes: 012345.', '012345'],
    ['finds the code in Amharic text', 'በ10 ደቂቃ ውስጥ ኮድዎ 012345 ነው።', '012345'],
  ])('%s', (_, text, expected) => {
    expect(extractCode(text)).toBe(expected);
  });

  it('returns at most six digits for any text', () => {
    fc.assert(
      fc.property(fc.string(), (text) => /^\d{0,6}$/.test(extractCode(text))),
      { seed: 1 },
    );
  });
});
