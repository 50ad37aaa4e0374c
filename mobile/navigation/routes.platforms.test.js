// Renders every route with the phone's own adapters. Only the network and the native modules are replaced.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { STACK_ROUTES } from './routes';
import { createPhoneAdapters } from '../adapters';
import { TRANSLATORS } from '../locales';
import { ONBOARDING_ROUTES } from './routes/onboarding-routes';
import { TAB_ROUTES } from './routes/tab-routes';
import { getNativeMap, getNativePolygons, sendNativeEvent, spyOnCamera } from '../test/native-map';
import { CLIP, createPopulatedServer, MODERATOR, PLACE, QUESTION } from '../test/populated-server';
import { renderApp } from '../test/render-app';

jest.mock('@sentry/react-native', () => ({ captureException: (error) => console.error(error) }));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://sefer.test', hasAndroidMapsKey: true } },
  },
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));

const t = TRANSLATORS.en;
const placeId = PLACE.id;
const [{ text: reviewText }, { text: amharicReviewText }] = PLACE.reviews.items;

const MODERATION_LIST_TEXTS = {
  claims: t('claim.document'),
  reviews: reviewText,
  reports: 'Buy cheap phones here.',
  hidden: 'Buy cheap phones here.',
  suggestions: 'Sample New Cafe',
  corrections: 'Sample Renamed',
  removals: t('moderation.action.restorePlace'),
  suspensions: t('moderation.action.reinstate'),
  actions: t('moderation.log.claim_approved'),
};

/** `expected` is a text that the screen shows once it has loaded. */
const ROWS = [
  { name: 'OnboardingLanguage', expected: t('onboarding.language.hint') },
  { name: 'OnboardingLocation', expected: t('onboarding.location.allow') },
  { name: 'Home', expected: reviewText },
  { name: 'Search', expected: 'Sample Buna' },
  { name: 'Search', params: { category: 'restaurant' }, expected: t('common.placeCount', { count: 1 }) },
  { name: 'Map', expected: t('map.views.diaspora') },
  { name: 'Saved', expected: t('saved.cache.complete') },
  { name: 'Profile', expected: t('claim.status.submitted') },
  { name: 'SignIn', isVisitor: true, expected: t('account.email.send') },
  { name: 'Rules', expected: t('account.rules.introduction') },
  { name: 'DeleteAccount', expected: t('account.delete.postsOption') },
  { name: 'Claim', params: { placeId }, expected: t('claim.send') },
  { name: 'AddPlace', expected: t('map.picker.place') },
  { name: 'MySuggestions', expected: 'Sample New Cafe' },
  { name: 'Guide', expected: 'Try these places.' },
  { name: 'Help', expected: CLIP.titleEn },
  { name: 'ClipPlayer', params: { clipId: CLIP.id }, expected: CLIP.titleEn },
  { name: 'ReportPlace', params: { placeId }, expected: t('moderation.correction.hint') },
  { name: 'ManagePlace', params: { placeId }, expected: t('owner.editListing') },
  { name: 'Moderation', expected: t('moderation.waiting', { count: 5 }) },
  ...Object.entries(MODERATION_LIST_TEXTS).map(([list, expected]) => ({
    name: 'ModerationList',
    params: { list },
    expected,
  })),
  { name: 'OwnerDashboard', expected: amharicReviewText },
  { name: 'EditListing', params: { placeId }, expected: t('owner.field.photosHint') },
  { name: 'EditHours', params: { placeId }, expected: t('owner.hours.hint') },
  { name: 'Place', params: { placeId }, expected: 'Thank you.' },
  { name: 'Activity', expected: amharicReviewText },
  { name: 'MyClaims', expected: t('claim.status.submitted') },
  { name: 'Notifications', expected: t('profile.notifications.kinds.answer') },
  { name: 'BlockedUsers', expected: t('profile.blocks.unblock') },
  { name: 'About', expected: t('profile.about.collectedTitle') },
  { name: 'AskQuestion', params: { placeId }, expected: PLACE.nameEn },
  { name: 'Question', params: { questionId: QUESTION.id }, expected: 'Yes, behind the building.' },
  { name: 'ReviewComposer', params: { placeId }, expected: t('review.post') },
  { name: 'PlaceReviews', params: { placeId }, expected: amharicReviewText },
  {
    name: 'PhotoViewer',
    params: { photoKeys: ['first', 'second'] },
    expected: t('review.photo.position', { position: 1, total: 2 }),
  },
];

const hasRoute = (routes, name) => routes.some((route) => route.name === name);

const openRoute = ({ name, params, isVisitor }) => {
  const server = createPopulatedServer();
  return renderApp({
    server,
    adapters: { ...createPhoneAdapters(), httpAdapter: server.httpAdapter },
    user: isVisitor ? undefined : MODERATOR,
    hasCompletedOnboarding: !hasRoute(ONBOARDING_ROUTES, name),
    route: hasRoute(TAB_ROUTES, name) ? ['Tabs', { screen: name, params }] : [name, params],
  });
};

const openMap = async () => {
  await openRoute({ name: 'Map' });
  fireEvent(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  await screen.findByText(t('map.title'));
};

describe('on a phone', () => {
  beforeEach(() => {
    spyOnCamera();
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => file.write(url));
  });

  it('every route has a row in this file', () => {
    const expected = [...ONBOARDING_ROUTES, ...TAB_ROUTES, ...STACK_ROUTES].map(({ name }) => name);

    const actual = ROWS.map(({ name }) => name);

    expect(new Set(actual)).toEqual(new Set(expected));
  });

  it.each(ROWS)('$name shows $expected', async (row) => {
    const { runtime } = await openRoute(row);

    expect(await screen.findAllByText(row.expected)).not.toEqual([]);
    expect(runtime.navigationRef.getCurrentRoute().name).toBe(row.name);
  });

  it('Map draws the zones on the native map', async () => {
    await openMap();

    await sendNativeEvent(getNativeMap(), 'onMapReady');

    await waitFor(() => expect(getNativePolygons()).not.toEqual([]));
  });

  it('Map draws the globe', async () => {
    await openMap();

    await act(async () => fireEvent.press(screen.getByText(t('map.views.diaspora'))));

    expect(screen.getByLabelText(t('globe.description'))).toBeOnTheScreen();
  });
});
