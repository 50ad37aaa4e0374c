import { ManagePlaceScreen } from '../../screens/moderation/manage-place-screen';
import { ModerationListScreen } from '../../screens/moderation/moderation-list-screen';
import { ModerationScreen } from '../../screens/moderation/moderation-screen';
import { ReportPlaceScreen } from '../../screens/moderation/report-place-screen';

export const MODERATION_ROUTES = [
  { name: 'ReportPlace', component: ReportPlaceScreen, path: 'place/:placeId/report' },
  { name: 'ManagePlace', component: ManagePlaceScreen, path: 'place/:placeId/manage' },
  { name: 'Moderation', component: ModerationScreen, path: 'moderation' },
  { name: 'ModerationList', component: ModerationListScreen },
];
