import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlaceDetail, buildReview, buildUser } from '../../test/factories';
import { renderApp } from '../../test/render-app';

const renderReviews = async (place, review = buildReview()) => {
  await renderApp({
    user: buildUser(),
    route: ['PlaceReviews', { placeId: place.id }],
    handlers: { 'GET /places/:id': place, 'GET /places/:id/reviews': { items: [review] } },
  });
  await screen.findByText(place.nameEn);
};

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe('PlaceReviewsScreen', () => {
  it('opens the composer', async () => {
    await renderReviews(buildPlaceDetail());

    await pressButton('Write a review');

    expect(await screen.findByLabelText('Your experience')).toBeOnTheScreen();
  });

  it("offers the place's owner no review", async () => {
    await renderReviews(buildPlaceDetail({ viewer: { isOwner: true, hasSubmittedClaim: false } }));

    expect(screen.queryByText('Write a review')).toBeNull();
  });

  it('gives an owner no menu to report their own reply', async () => {
    const review = buildReview({ ownerReply: 'Thank you.', ownerRepliedAt: '2027-01-10T10:00:00Z' });

    await renderReviews(buildPlaceDetail({ viewer: { isOwner: true, hasSubmittedClaim: false } }), review);

    await screen.findByText(review.ownerReply);
    expect(screen.getAllByRole('button', { name: 'More options' })).toHaveLength(1);
  });

  it('lets a reporter change the chosen reason', async () => {
    await renderReviews(buildPlaceDetail());
    await pressButton('More options');
    await pressButton('Report');
    fireEvent.press(screen.getByRole('radio', { name: 'An ad or spam' }));

    await pressButton(/Change/);

    expect(screen.getByRole('radio', { name: 'Something else' })).toBeOnTheScreen();
  });
});
