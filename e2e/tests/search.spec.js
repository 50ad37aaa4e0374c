const { expect, test } = require('@playwright/test');

const { callApi } = require('../support/api');
const { getButton, getText, matchApi, openApp } = require('../support/app');

const listVisibleNames = (page) => page.getByTestId('place-name').filter({ visible: true }).allTextContents();

/** Types `text`, waits for its results, and returns the server's response. */
const searchFor = async (page, text) => {
  const response = page.waitForResponse(
    (candidate) =>
      candidate.request().method() === 'GET' && new URL(candidate.url()).searchParams.get('q') === text,
  );
  await page.getByRole('searchbox').fill(text);
  const body = await (await response).json();
  if (body.results.length > 0)
    await expect(page.getByTestId('place-name').first()).toHaveText(body.results[0].nameEn);
  return { body, params: new URL((await response).url()).searchParams };
};

const chooseFilter = async (page, filterName, optionName) => {
  await getButton(page, new RegExp(`^${filterName}`)).click();
  await page.getByRole('radio', { name: new RegExp(`^${optionName}`) }).click();
};

const searchHotelsOn = async (page, date) => {
  await page.clock.setSystemTime(`${date}T09:00:00Z`);
  await openApp(page, { path: '/search' });
  const { params } = await searchFor(page, 'hotel');
  const { results } = await callApi('GET', `/places?${params}&limit=100`);
  return {
    topNames: (await listVisibleNames(page)).slice(0, 3),
    allNames: results.map((place) => place.nameEn),
  };
};

test('acceptance check 1: the same results come in a different order on the next day', async ({ page }) => {
  const firstDay = await searchHotelsOn(page, '2027-03-01');
  const secondDay = await searchHotelsOn(page, '2027-03-02');

  expect(secondDay.allNames.toSorted()).toEqual(firstDay.allNames.toSorted());
  expect(secondDay.topNames).not.toEqual(firstDay.topNames);
  expect(firstDay.allNames).not.toEqual(firstDay.allNames.toSorted());
});

test('acceptance check 2: a place with no review is in the "Needs a first review" row', async ({ page }) => {
  await openApp(page, { path: '/search' });

  const { body } = await searchFor(page, 'landmark');
  await page.getByTestId('place-row').first().hover();
  await page.mouse.wheel(0, 3000);

  const expected = body.results.find((place) => place.reviewCount === 0).nameEn;
  const band = page.getByTestId('first-review-band');
  await expect(band).toContainText('Needs a first review');
  await expect(band).toContainText(expected);
});

test('acceptance check 3: the sub-city filter appears only for Addis Ababa and narrows to Bole', async ({
  page,
}) => {
  await openApp(page, { path: '/search' });
  await searchFor(page, 'hotel');

  await chooseFilter(page, 'City', 'Gondar');
  await expect(getButton(page, 'City: Gondar')).toBeVisible();
  await expect(getButton(page, 'Sub-city')).toBeHidden();

  await chooseFilter(page, 'City', 'Addis Ababa');
  await chooseFilter(page, 'Sub-city', 'Bole');

  const rows = page.getByTestId('place-row');
  await expect(rows.filter({ hasNotText: '· Bole' })).toHaveCount(0);
  await expect(rows.first()).toContainText('· Bole');
});

test('a name typed in Amharic opens its place in English', async ({ page }) => {
  await openApp(page, { path: '/search' });

  await searchFor(page, 'ሳምፕል እንጀራ ቤት');
  await page.getByTestId('place-row').first().click();

  await expect(page.getByRole('heading', { name: 'Sample Injera House' })).toBeVisible();
});

test('removing an understood area searches without it', async ({ page }) => {
  await openApp(page, { path: '/search' });
  await searchFor(page, 'hotel in Gondar');

  const request = page.waitForRequest(/readArea=false/);
  await getButton(page, 'Remove Gondar').click();
  await request;

  await expect(getButton(page, 'Remove Gondar')).toBeHidden();
});

test('scrolling to the end loads the next page', async ({ page }) => {
  await openApp(page, { path: '/search' });
  const { params } = await searchFor(page, 'hotel');
  const { results } = await callApi('GET', `/places?${params}&limit=100`);
  await page.getByTestId('place-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await listVisibleNames(page)).toContain(results.at(-1).nameEn);
  }).toPass();
});

test('a place shows after one request', async ({ page }) => {
  // The preview has no base map, so its mini map draws the zones. The page must not wait for them.
  await page.route(matchApi(/^\/zones$/), () => {});
  await openApp(page, { path: '/search' });
  await searchFor(page, 'Sample Injera House');
  const actual = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (matchApi(/^\/(?!media|zones)/)(url) && request.method() === 'GET') actual.push(url.pathname);
  });

  await page.getByTestId('place-row').first().click();
  await expect(getText(page, 'Close by')).toBeAttached();

  expect(actual).toEqual([expect.stringMatching(/^\/places\/[^/]+$/)]);
});
