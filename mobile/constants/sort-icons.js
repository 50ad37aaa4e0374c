/** The icon of each order of search results. */
export const SORT_ICONS = { rotation: 'shuffle', rating: 'star-outline', distance: 'navigate-outline' };
