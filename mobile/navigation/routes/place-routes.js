export const PLACE_ROUTES = [];
