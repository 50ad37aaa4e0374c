export const REVIEW_ROUTES = [];
