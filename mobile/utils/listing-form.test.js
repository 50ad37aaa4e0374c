import { getListingChanges, getListingValues } from './listing-form';
import { buildPlaceDetail } from '../test/factories';

const initialValues = getListingValues(
  buildPlaceDetail({ phones: ['+251911223344'], hours: [{ day: 0, open: 480, close: 1080 }] }),
);

describe('getListingChanges', () => {
  it('keeps only the edited field', () => {
    const actual = getListingChanges(initialValues, { ...initialValues, description: ' Fresh injera. ' });

    expect(actual).toEqual({ description: 'Fresh injera.' });
  });

  it('ignores another spelling of the same number and an empty phone row', () => {
    const phones = [{ number: '+251 911 22 33 44' }, { number: ' ' }];

    expect(getListingChanges(initialValues, { ...initialValues, phones })).toEqual({});
  });

  it('sends an empty list when the last number is cleared', () => {
    expect(getListingChanges(initialValues, { ...initialValues, phones: [{ number: '' }] })).toEqual({
      phones: [],
    });
  });
});
