import { renderHook } from '@testing-library/react-native';

import { useRequestId } from './use-request-id';

describe('useRequestId', () => {
  it('gives a retry the id of the first attempt', () => {
    const { result, rerender } = renderHook(useRequestId);
    const expected = result.current({ name: 'Tomoca' });

    rerender();

    expect(result.current({ name: 'Tomoca' })).toEqual(expected);
  });

  it('gives an edited body another id', () => {
    const addId = renderHook(useRequestId).result.current;

    expect(addId({ name: 'Tomoca' }).id).not.toBe(addId({ name: 'Tomoca Bole' }).id);
  });
});
