const { expect, test } = require('@playwright/test');

const { disconnect, getButton, getText, openApp } = require('../support/app');
const { selectArea, waitForCamera, zoomToPin } = require('../support/map');

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

const openGlobe = async (page) => {
  await page.getByRole('radio', { name: 'Diaspora' }).click();
  await expect(getHeading(page, 'Ethiopians abroad')).toBeVisible();
};

/** Waits until the globe has stopped turning, and returns the path of its land. */
const waitForGlobe = async (page) => {
  let previousPath;
  await expect(async () => {
    const expected = previousPath;
    previousPath = await page.getByTestId('globe-land').getAttribute('d');
    expect(previousPath).toBe(expected);
  }).toPass({ intervals: [400] });
  return previousPath;
};

test.beforeEach(({ page }) => openApp(page, { path: '/map' }));

test('goes from the country to a zone, to a pin and to its place', async ({ page }) => {
  await getButton(page, /^Central Gondar/).click();
  await expect(getHeading(page, 'Central Gondar')).toBeVisible();

  const pin = await zoomToPin(page, /^Sample /);
  const [expected] = (await pin.getAttribute('aria-label')).split(' · ');
  await pin.click();

  await expect(page).toHaveURL(/\/place\//);
  await expect(getHeading(page, expected)).toBeVisible();
});

test("goes from a town in the zone list to its places' names", async ({ page }) => {
  await getButton(page, 'All zones').click();
  await page.getByRole('searchbox').filter({ visible: true }).fill('Lalibela');

  await page.getByTestId('town-row').click();

  await expect(getHeading(page, 'North Wollo')).toBeVisible();
  await expect(page.getByTestId('map-marker').filter({ hasText: 'Sample' }).first()).toBeVisible();
});

test('opens Addis Ababa into sub-cities, which a tap on the map selects', async ({ page }) => {
  await page.getByTestId('map-marker').filter({ hasText: 'Addis Ababa' }).click();
  const label = page.getByTestId('map-marker').filter({ hasText: 'Bole' });
  await expect(label).toBeVisible();
  await waitForCamera(page);

  const { x, y, width, height } = await label.boundingBox();
  await page.mouse.click(x + width / 2, y + height + 3);

  await expect(getHeading(page, 'Bole')).toBeVisible();
});

test('opens Search with as many places as the count that was tapped', async ({ page }) => {
  await selectArea(page, 'Central Gondar');
  const count = getButton(page, /^Hotels · /);
  const [, expected] = (await count.getAttribute('aria-label')).split(' · ');

  await count.click();

  await expect(page).toHaveURL(/\/search/);
  await expect(getText(page, expected, { exact: true })).toBeVisible();
});

test('returns to a zone after next and previous', async ({ page }) => {
  await selectArea(page, 'Central Gondar');

  await getButton(page, 'Next zone').click();
  await expect(getHeading(page, 'Central Gondar')).toBeHidden();
  await getButton(page, 'Previous zone').click();

  await expect(getHeading(page, 'Central Gondar')).toBeVisible();
});

test('expands a collapsed sheet for the next zone that is selected', async ({ page }) => {
  await selectArea(page, 'Central Gondar');
  await getButton(page, 'Show or hide details').click();
  await expect(getButton(page, 'All places')).toBeVisible();

  await selectArea(page, 'Addis Ababa');

  await expect(getButton(page, /^See all/)).toBeInViewport({ ratio: 1 });
});

test("says that the sample's shapes are schematic", async ({ page }) => {
  await expect(getText(page, 'Schematic shapes, not real borders')).toBeVisible();
});

test('opens the map after a restart without a connection', async ({ page }) => {
  await expect(getHeading(page, 'Explore by zone')).toBeVisible();
  await disconnect(page);

  await page.reload();

  await expect(getText(page, /You're offline/)).toBeVisible();
  await expect(getHeading(page, 'Explore by zone')).toBeVisible();
});

test('goes from the globe to a city through the ranked list', async ({ page }) => {
  await openGlobe(page);

  await getButton(page, 'Largest communities').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Seattle/ })
    .click();

  await expect(getHeading(page, 'Seattle')).toBeVisible();
  for (const expected of ['17,713', 'in 2024', 'People born in Ethiopia', 'US Census Bureau']) {
    await expect(getText(page, expected)).toBeVisible();
  }
  await expect(page.getByTestId('globe-label')).toHaveCSS('opacity', '1');
});

test('selects a city by a tap on its bubble', async ({ page }) => {
  await openGlobe(page);
  await getButton(page, 'Washington').click();
  await waitForGlobe(page);
  const { x, y, width, height } = await page.getByTestId('globe-selected').boundingBox();
  await page.mouse.click(10, 100);
  await expect(getHeading(page, 'Ethiopians abroad')).toBeVisible();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(getHeading(page, 'Washington')).toBeVisible();
});

test('hides Ethiopia when a drag turns it to the far side', async ({ page }) => {
  await openGlobe(page);
  await expect(page.getByTestId('globe-ethiopia')).toHaveAttribute('d', /Z$/);

  await page.mouse.move(20, 300);
  await page.mouse.down();
  await page.mouse.move(370, 300, { steps: 8 });

  await expect(page.getByTestId('globe-ethiopia')).toHaveAttribute('d', 'M0 0');
});
