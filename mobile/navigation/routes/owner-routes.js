export const OWNER_ROUTES = [];
