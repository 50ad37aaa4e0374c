import { TRANSLATORS } from '../locales';
import { describeChanges } from './correction-changes';
import { DEFAULT_SHIFT, setShifts } from './hours-editing';
import { buildPlace } from '../test/factories';

const translation = { language: 'en', t: TRANSLATORS.en };

const describeCorrection = (changes) =>
  describeChanges({ place: buildPlace(), listedPhones: ['+251911223344'], changes }, translation);

describe('describeChanges', () => {
  it('pairs the listed value with the proposed one', () => {
    const expected = [{ field: 'phones', listed: '091 122 3344', proposed: '011 650 0061' }];

    expect(describeCorrection({ phones: ['+251116500061'] })).toEqual(expected);
  });

  it('groups consecutive days with the same hours', () => {
    const hours = setShifts([], [0, 1, 2, 3, 4, 5], [DEFAULT_SHIFT]);

    const [actual] = describeCorrection({ hours });

    expect(actual.proposed).toBe('Monday – Saturday: 8:00 AM – 6:00 PM\nSunday: Closed');
  });
});
