import { EditHoursScreen } from '../../screens/owner/edit-hours-screen';
import { EditListingScreen } from '../../screens/owner/edit-listing-screen';
import { OwnerDashboardScreen } from '../../screens/owner/owner-dashboard-screen';

export const OWNER_ROUTES = [
  { name: 'OwnerDashboard', component: OwnerDashboardScreen, path: 'owner' },
  { name: 'EditListing', component: EditListingScreen },
  { name: 'EditHours', component: EditHoursScreen },
];
