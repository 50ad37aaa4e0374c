import { useUnreadCount } from '../../hooks/use-profile';
import { HomeScreen } from '../../screens/home/home-screen';
import { MapScreen } from '../../screens/map/map-screen';
import { ProfileScreen } from '../../screens/profile/profile-screen';
import { SavedScreen } from '../../screens/saved/saved-screen';
import { SearchScreen } from '../../screens/search/search-screen';

/** `useBadgeCount` is an optional hook that returns the number on the tab's badge. */
export const TAB_ROUTES = [
  { name: 'Home', component: HomeScreen, icon: 'home-outline', selectedIcon: 'home', path: '' },
  { name: 'Search', component: SearchScreen, icon: 'search-outline', selectedIcon: 'search', path: 'search' },
  { name: 'Map', component: MapScreen, icon: 'map-outline', selectedIcon: 'map', path: 'map' },
  {
    name: 'Saved',
    component: SavedScreen,
    icon: 'bookmark-outline',
    selectedIcon: 'bookmark',
    path: 'saved',
  },
  {
    name: 'Profile',
    component: ProfileScreen,
    icon: 'person-outline',
    selectedIcon: 'person',
    path: 'profile',
    useBadgeCount: useUnreadCount,
  },
];
