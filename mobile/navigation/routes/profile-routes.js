import { AboutScreen } from '../../screens/profile/about-screen';
import { ActivityScreen } from '../../screens/profile/activity-screen';
import { BlockedUsersScreen } from '../../screens/profile/blocked-users-screen';
import { MyClaimsScreen } from '../../screens/profile/my-claims-screen';
import { NotificationsScreen } from '../../screens/profile/notifications-screen';

export const PROFILE_ROUTES = [
  { name: 'Activity', component: ActivityScreen, path: 'activity' },
  { name: 'MyClaims', component: MyClaimsScreen, path: 'my-claims' },
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
  { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'blocked-users' },
  { name: 'About', component: AboutScreen, path: 'about' },
];
