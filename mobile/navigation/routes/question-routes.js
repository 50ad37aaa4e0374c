export const QUESTION_ROUTES = [];
