import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { cropPhoto } from '../../services/photo-editing';
import { buildPlaceDetail, buildReview, buildUser } from '../../test/factories';
import { Refusal } from '../../test/fake-server';
import { renderApp } from '../../test/render-app';
import { createReviewServer } from '../../test/review-server';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('../../services/photo-editing', () => ({
  preparePhoto: async (uri) => ({ uri, width: 4000, height: 3000 }),
  cropPhoto: jest.fn(async (uri) => ({ uri: `${uri}#cropped` })),
}));

const TEXT = 'The injera is fresh and the staff are kind.';
const user = buildUser();

const openComposer = async ({ review, handlers } = {}) => {
  const place = buildPlaceDetail({ viewer: { isOwner: false, hasSubmittedClaim: false, review } });
  const server = createReviewServer({ 'GET /places/:id': place, ...handlers });
  const app = await renderApp({ server, user, route: ['ReviewComposer', { placeId: place.id }] });
  await screen.findByLabelText('Your experience');
  return app;
};

const pressElement = async (role, name) => {
  const element = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(element);
  });
};

const pressButton = (name) => pressElement('button', name);

const fillForm = async (text = TEXT) => {
  await pressElement('radio', '4 out of 5 stars');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Your experience'), text));
};

it('counts the minimum length in code points', async () => {
  const { server } = await openComposer();
  await fillForm('ምግቡ በጣም ጥሩ ነው');

  await pressButton('Post review');

  expect(await screen.findByText('Write at least 20 characters.')).toBeOnTheScreen();
  expect(server.getRequests('POST /reviews')).toEqual([]);
});

it('asks for a rating', async () => {
  await openComposer();

  await pressButton('Post review');

  expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
});

it('crops each photo of a multiple selection before it is uploaded', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'first.heic' }, { uri: 'second.png' }],
  });
  const { server } = await openComposer();
  await fillForm();

  await pressButton('Library');
  await pressElement('radio', 'Square');
  await pressButton('Use photo');
  await screen.findByText('Crop photo 2 of 2');
  await pressButton('Use photo');
  await screen.findByText('2 / 5');
  await pressButton('Post review');

  await waitFor(() =>
    expect([...server.photos.values()]).toEqual(['first.heic#cropped', 'second.png#cropped']),
  );
  expect(cropPhoto).toHaveBeenCalledWith('first.heic', {
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
});

it('restores the draft and the photo when the process ends while the camera is open', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'camera.jpg' }] });
  const { server, adapters } = await openComposer();
  await fillForm();
  await pressButton('Camera');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());

  screen.unmount();
  await renderApp({ server, adapters });
  await pressButton('Use photo');

  expect(await screen.findByText('1 / 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your experience')).toHaveDisplayValue(TEXT);
});

it("offers the phone's settings when the camera permission is permanently denied", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await openComposer();

  await pressButton('Camera');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it("keeps the text and shows the server's message after a refusal", async () => {
  const refuseReview = () => {
    throw new Refusal(403, { message: "You can't review your own business." });
  };
  await openComposer({ handlers: { 'POST /reviews': refuseReview } });
  await fillForm();

  await pressButton('Post review');

  expect(await screen.findByText("You can't review your own business.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Your experience')).toHaveDisplayValue(TEXT);
});

it('closes and leaves the review queued when the request gets no response', async () => {
  const { runtime, server } = await openComposer();
  await fillForm();
  server.isReachable = false;

  await pressButton('Post review');

  await waitFor(() => expect(runtime.navigationRef.getCurrentRoute().name).not.toBe('ReviewComposer'));
  expect(runtime.stores.outbox.getState().items).toMatchObject([{ status: 'queued', text: TEXT }]);
});

it('confirms that a review which got no response is kept', async () => {
  const { server } = await openComposer();
  await fillForm();
  server.isReachable = false;

  await pressButton('Post review');

  expect(await screen.findByText(/Saved on this phone/)).toBeOnTheScreen();
});

it("edits the user's posted review", async () => {
  const review = buildReview({ rating: 2 });
  const { server } = await openComposer({ review });
  server.reviews.set(review.id, review);
  await pressElement('radio', '5 out of 5 stars');

  await pressButton('Save changes');

  await waitFor(() => expect([...server.reviews.values()]).toEqual([{ ...review, rating: 5 }]));
});
