import { LanguageScreen } from '../../screens/onboarding/language-screen';
import { LocationScreen } from '../../screens/onboarding/location-screen';

export const ONBOARDING_ROUTES = [
  { name: 'OnboardingLanguage', component: LanguageScreen },
  { name: 'OnboardingLocation', component: LocationScreen },
];
