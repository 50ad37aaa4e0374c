/** The guide's example questions. `name` is a key of `guide.suggestions`, and `category` gives the icon. */
export const GUIDE_SUGGESTIONS = [
  { name: 'injera', category: 'restaurant' },
  { name: 'pharmacy', category: 'pharmacy' },
  { name: 'gondar', category: 'landmark' },
  { name: 'hotel', category: 'hotel' },
];
