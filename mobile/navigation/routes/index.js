import { ACCOUNT_ROUTES } from './account-routes';
import { CLAIM_ROUTES } from './claim-routes';
import { GUIDE_ROUTES } from './guide-routes';
import { MODERATION_ROUTES } from './moderation-routes';
import { OWNER_ROUTES } from './owner-routes';
import { PLACE_ROUTES } from './place-routes';
import { PROFILE_ROUTES } from './profile-routes';
import { QUESTION_ROUTES } from './question-routes';
import { REVIEW_ROUTES } from './review-routes';

/**
 * The screens above the tabs. A route with a `path` opens from a `sefer://` link.
 * @type {{ name: string, component: Function, path?: string, options?: object, getId?: Function }[]}
 */
export const STACK_ROUTES = [
  ...ACCOUNT_ROUTES,
  ...CLAIM_ROUTES,
  ...GUIDE_ROUTES,
  ...MODERATION_ROUTES,
  ...OWNER_ROUTES,
  ...PLACE_ROUTES,
  ...PROFILE_ROUTES,
  ...QUESTION_ROUTES,
  ...REVIEW_ROUTES,
];
