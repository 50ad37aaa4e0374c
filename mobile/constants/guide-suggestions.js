/**
 * The guide's example questions. `name` is a key of `guide.suggestions`, and `category` gives the icon.
 * With `usesPosition` the answer changes as the user moves, so the question is offered again.
 */
export const GUIDE_SUGGESTIONS = [
  { name: 'injera', category: 'restaurant' },
  { name: 'pharmacy', category: 'pharmacy', usesPosition: true },
  { name: 'gondar', category: 'landmark' },
  { name: 'hotel', category: 'hotel' },
];
