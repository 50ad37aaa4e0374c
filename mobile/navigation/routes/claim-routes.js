import { AddPlaceScreen } from '../../screens/claim/add-place-screen';
import { ClaimScreen } from '../../screens/claim/claim-screen';
import { MySuggestionsScreen } from '../../screens/claim/my-suggestions-screen';

export const CLAIM_ROUTES = [
  { name: 'Claim', component: ClaimScreen, path: 'place/:placeId/claim' },
  { name: 'AddPlace', component: AddPlaceScreen, path: 'add-place' },
  { name: 'MySuggestions', component: MySuggestionsScreen, path: 'my-suggestions' },
];
