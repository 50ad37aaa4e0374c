export const CLAIM_ROUTES = [];
