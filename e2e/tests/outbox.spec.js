const { expect, test } = require('@playwright/test');

const { callApi, createAccount, findPlace } = require('../support/api');
const { disconnect, getButton, getText, matchApi, openApp, reconnect } = require('../support/app');
const { addPhotos, downloadSamplePhotos, fillReview } = require('../support/reviews');
const { createTranslator } = require('../support/scenes');
const { API_URL } = require('../support/settings');

const t = createTranslator('en');

// Posting a review with two photos takes three POST requests: two uploads and the review.
const CUTS = [
  { name: 'before the uploads', requestNumber: 1 },
  { name: 'between the uploads', requestNumber: 2 },
  { name: 'after the uploads', requestNumber: 3 },
  { name: "after the server's commit", requestNumber: 3, isCommitted: true },
];

/** Fails POST request number `requestNumber` and every request after it. */
const cutConnection = (page, { requestNumber, isCommitted }) => {
  let requestCount = 0;
  return page.route(matchApi(/^\/(media|reviews)$/), async (route) => {
    requestCount += 1;
    if (requestCount !== requestNumber) return route.fallback();
    if (isCommitted) await route.fetch();
    await disconnect(page);
    return route.abort('connectionreset');
  });
};

for (const cut of CUTS) {
  test(`a connection that is cut ${cut.name} ends in one review with two readable photos`, async ({
    page,
  }) => {
    const [account, place] = [await createAccount(), await findPlace('Sample Fish House')];
    await openApp(page, { path: `/place/${place.id}/review`, account });
    await fillReview({ page, t }, { rating: 5, text: 'The fried tilapia is worth the wait.' });
    await addPhotos({ page, t }, await downloadSamplePhotos());
    await cutConnection(page, cut);
    await getButton(page, 'Post review').click();
    await expect(page.getByRole('textbox', { name: 'Your experience' })).toBeHidden();

    await page.goto('/saved');
    await expect(getText(page, 'It will be sent when you are back online.')).toBeVisible();
    await reconnect(page);

    await expect(page.getByTestId('outbox-card')).toBeHidden();
    const { items } = await callApi('GET', '/me/reviews', { account });
    expect(items).toHaveLength(1);
    const responses = await Promise.all(items[0].photoKeys.map((key) => fetch(`${API_URL}/media/${key}`)));
    expect(responses.map(({ headers }) => headers.get('Content-Type'))).toEqual(['image/jpeg', 'image/jpeg']);
  });
}
