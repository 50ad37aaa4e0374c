import { render } from '@testing-library/react-native';

import { memoByValue } from './memo-by-value';

const countRenders = (firstItem, secondItem) => {
  const renderRow = jest.fn(() => null);
  const Row = memoByValue(renderRow);
  render(<Row item={firstItem} />).rerender(<Row item={secondItem} />);
  return renderRow.mock.calls.length;
};

it('skips the render for an equal copy of the item', () => {
  expect(countRenders({ author: { name: 'A' } }, { author: { name: 'A' } })).toBe(1);
});

it('renders again when a nested value changes', () => {
  expect(countRenders({ author: { name: 'A' } }, { author: { name: 'B' } })).toBe(2);
});
