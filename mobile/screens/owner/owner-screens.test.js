import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPlaceDetail, buildReview, buildUser } from '../../test/factories';
import { renderApp } from '../../test/render-app';

const OWNER = buildUser({ role: 'owner' });
const PLACE = buildPlaceDetail({
  avgRating: 5,
  reviewCount: 1,
  ratingCounts: [0, 0, 0, 0, 1],
  viewer: { isOwner: true, hasSubmittedClaim: false },
});
const REPLY_TEXT = 'Thank you for coming.';

const renderOwnerScreen = (route, options) =>
  renderApp({
    user: OWNER,
    route,
    handlers: {
      'GET /places/:id': PLACE,
      'GET /me/places': { places: [{ place: PLACE, unansweredCount: 1 }] },
      'GET /me/places/:id/reviews': { items: [buildReview({ placeId: PLACE.id })] },
    },
    ...options,
  });

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe('OwnerDashboardScreen', () => {
  it('restores an unsent reply after a restart', async () => {
    const { server, adapters } = await renderOwnerScreen(['OwnerDashboard']);
    await pressButton('Reply');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Your reply'), REPLY_TEXT));
    screen.unmount();

    await renderOwnerScreen(['OwnerDashboard'], { server, adapters });
    await pressButton('Reply');

    expect(screen.getByDisplayValue(REPLY_TEXT)).toBeOnTheScreen();
  });

  it('reloads a rating that the Place screen had cached', async () => {
    const { runtime, server } = await renderOwnerScreen(['Place', { placeId: PLACE.id }]);
    await screen.findByTestId('rating-summary');
    server.handlers['GET /places/:id'] = { ...PLACE, avgRating: 4 };

    await act(async () => runtime.navigationRef.navigate('OwnerDashboard'));

    expect(await screen.findByText('4.0')).toBeOnTheScreen();
  });

  it('updates the count of unanswered reviews when the list is pulled', async () => {
    const { server } = await renderOwnerScreen(['OwnerDashboard']);
    await screen.findByText('Unanswered (1)');
    server.handlers['GET /me/places'] = { places: [{ place: PLACE, unansweredCount: 2 }] };

    await act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));

    expect(await screen.findByText('Unanswered (2)')).toBeOnTheScreen();
  });
});

describe('ClaimScreen', () => {
  const renderClaim = (review) =>
    renderApp({
      user: buildUser(),
      route: ['Claim', { placeId: PLACE.id }],
      handlers: {
        'GET /places/:id': { ...PLACE, viewer: { isOwner: false, hasSubmittedClaim: false, review } },
      },
    });

  it("warns that approval hides the claimant's review", async () => {
    await renderClaim(buildReview());

    expect(await screen.findByText(/your review will be hidden/)).toBeOnTheScreen();
  });

  it('names a missing document in a toast, since its field may be out of view', async () => {
    await renderClaim();
    const phoneInput = await screen.findByLabelText('Phone number');
    await act(async () => fireEvent.changeText(phoneInput, '0911223344'));

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send claim' })));

    const [fieldError, toast] = await screen.findAllByText('Add a photo of a document.');
    expect(fieldError).toBeOnTheScreen();
    expect(toast).toBeOnTheScreen();
  });
});

describe('EditHoursScreen', () => {
  it("asks before it drops a day's changed hours", async () => {
    await renderOwnerScreen(['EditHours', { placeId: PLACE.id }]);
    await pressButton(/Monday/);
    fireEvent.press(screen.getByRole('radio', { name: '24 hours' }));

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
