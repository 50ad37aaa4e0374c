import { SavedScreen } from '../../screens/saved/saved-screen';

/** `useBadgeCount` is an optional hook that returns the number on the tab's badge. */
export const TAB_ROUTES = [
  // Home: icon 'home'

  // Search

  // Map: icon 'map'

  { name: 'Saved', component: SavedScreen, icon: 'bookmark', path: 'saved' },
  // Profile: icon 'person'
];
