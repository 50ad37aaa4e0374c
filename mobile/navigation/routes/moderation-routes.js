export const MODERATION_ROUTES = [];
