import { PlaceScreen } from '../../screens/place/place-screen';

export const PLACE_ROUTES = [{ name: 'Place', component: PlaceScreen, path: 'place/:placeId' }];
