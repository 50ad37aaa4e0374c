import account from './account.json';
import claim from './claim.json';
import common from './common.json';
import date from './date.json';
import feed from './feed.json';
import globe from './globe.json';
import guide from './guide.json';
import help from './help.json';
import map from './map.json';
import moderation from './moderation.json';
import onboarding from './onboarding.json';
import owner from './owner.json';
import place from './place.json';
import profile from './profile.json';
import question from './question.json';
import review from './review.json';
import saved from './saved.json';
import search from './search.json';
import translation from './translation.json';

export default {
  account,
  claim,
  common,
  date,
  feed,
  globe,
  guide,
  help,
  map,
  moderation,
  onboarding,
  owner,
  place,
  profile,
  question,
  review,
  saved,
  search,
  translation,
};
