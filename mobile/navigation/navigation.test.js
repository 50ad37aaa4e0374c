import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Linking, Modal } from 'react-native';

import { TRANSLATORS } from '../locales';
import { Refusal } from '../test/fake-server';
import { createPopulatedServer, MODERATOR, PLACE } from '../test/populated-server';
import { renderApp } from '../test/render-app';

const t = TRANSLATORS.en;

const openApp = (options) => renderApp({ server: createPopulatedServer(), ...options });

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

// Android sends the back button to an open modal, and not to BackHandler.
const pressBackInSheet = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

const followLink = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));

const openReviewMenu = async () => {
  const app = await openApp({ user: MODERATOR, route: ['PlaceReviews', { placeId: PLACE.id }] });
  const [menuButton] = await screen.findAllByLabelText(t('moderation.menu.open'));
  fireEvent.press(menuButton);
  return app;
};

const typeReportNote = async (note) => {
  await openReviewMenu();
  fireEvent.press(screen.getByText(t('moderation.menu.report')));
  fireEvent.press(screen.getByText(t('moderation.report.reason.other')));
  await act(async () => fireEvent.changeText(screen.getByLabelText(t('moderation.report.note')), note));
};

describe("Android's back button", () => {
  it('leaves an active search before it leaves the tab', async () => {
    await openApp({ route: ['Tabs', { screen: 'Search', params: { category: 'restaurant' } }] });
    await screen.findByLabelText(t('search.clearSearch'));

    await pressBack();

    expect(await screen.findByText(t('common.categories.hotel'))).toBeOnTheScreen();
  });

  it('returns from the sign-in code to the email address', async () => {
    await openApp({ route: ['SignIn'] });
    fireEvent.changeText(screen.getByLabelText(t('account.email.label')), 'member@sefer.test');
    fireEvent.press(screen.getByText(t('account.email.haveCode')));
    await screen.findByLabelText(t('account.code.label'));

    await pressBack();

    expect(screen.getByDisplayValue('member@sefer.test')).toBeOnTheScreen();
  });

  it('closes a sheet that holds no text', async () => {
    await openReviewMenu();

    pressBackInSheet();

    expect(screen.queryByText(t('moderation.menu.report'))).toBeNull();
  });

  it('keeps the text of a sheet when the user declines to discard it', async () => {
    await typeReportNote('A copied review.');

    pressBackInSheet();
    fireEvent.press(screen.getByText(t('common.discard.cancel')));

    expect(screen.getByDisplayValue('A copied review.')).toBeOnTheScreen();
  });

  it('closes a sheet that holds text when the user discards it', async () => {
    await typeReportNote('A copied review.');

    pressBackInSheet();
    fireEvent.press(screen.getByText(t('common.discard.confirm')));

    expect(screen.queryByDisplayValue('A copied review.')).toBeNull();
  });
});

describe('a link', () => {
  it.each(['sefer://', 'exp://127.0.0.1:8081/--/'])('that starts with %s opens its place', async (prefix) => {
    Linking.getInitialURL.mockResolvedValueOnce(`${prefix}place/${PLACE.id}`);

    await openApp();

    expect(await screen.findByText(PLACE.addressEn)).toBeOnTheScreen();
  });

  it('that starts the app leaves Home beneath its screen', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('sefer://rules');
    const { runtime } = await openApp();

    await pressBack();

    expect(runtime.navigationRef.getCurrentRoute().name).toBe('Home');
  });

  it('to another place leaves the open place beneath it', async () => {
    const { runtime } = await openApp({ route: ['Place', { placeId: PLACE.id }] });
    await followLink('sefer://place/another-place');

    await pressBack();

    expect(runtime.navigationRef.getCurrentRoute().params).toEqual({ placeId: PLACE.id });
  });

  it("to another place's composer does not take over the open draft", async () => {
    const { server } = await openApp({ user: MODERATOR, route: ['ReviewComposer', { placeId: PLACE.id }] });
    const field = await screen.findByLabelText(t('review.text.label'));
    await act(async () => fireEvent.changeText(field, 'About the first place.'));
    server.handlers['GET /places/:id'] = ({ id }) => ({ ...PLACE, id, nameEn: 'Sample Other' });
    await followLink('sefer://place/another-place');
    await screen.findByText(PLACE.addressEn);
    await pressBack();

    await followLink('sefer://place/another-place/review');

    expect(await screen.findByLabelText(t('review.text.label'))).toHaveDisplayValue('');
  });

  it('to the open composer opens no second one', async () => {
    const { runtime } = await openApp({ user: MODERATOR, route: ['ReviewComposer', { placeId: PLACE.id }] });

    await followLink(`sefer://place/${PLACE.id}/review`);

    const actual = runtime.navigationRef.getRootState().routes.map(({ name }) => name);
    expect(actual).toEqual(['Tabs', 'ReviewComposer']);
  });

  it('with a truncated id says that it is incomplete', async () => {
    const { server } = await openApp();
    server.handlers['GET /places/:id'] = () =>
      Promise.reject(new Refusal(422, { fields: { id: 'Invalid.' } }));

    await followLink(`sefer://place/${PLACE.id.slice(0, 20)}`);

    expect(await screen.findByText(t('common.error.incompleteLink'))).toBeOnTheScreen();
  });

  it('to a tab closes the screens above the tabs', async () => {
    const { runtime } = await openApp({ route: ['Rules'] });

    await followLink('sefer://saved');

    expect(runtime.navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs']);
  });

  it('to Search with an unknown category and a zone as text opens it without filters', async () => {
    await openApp();

    await followLink('sefer://search?category=castle&zone=ET1401');

    expect(await screen.findByText(t('common.categories.hotel'))).toBeOnTheScreen();
  });
});

describe('a new screen', () => {
  it('is not covered by the sheet of the screen beneath it', async () => {
    const { runtime } = await openReviewMenu();

    await act(async () => runtime.navigationRef.navigate('Rules'));

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

describe('a screen reader', () => {
  it("speaks a field's error when it appears", async () => {
    await openApp({ route: ['SignIn'] });

    await act(async () => fireEvent.press(screen.getByText(t('account.email.send'))));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(t('account.email.invalid'));
  });
});
