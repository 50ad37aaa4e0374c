const { expect } = require('@playwright/test');

/** Waits until the preview's map has stopped moving. */
const waitForCamera = (page) => expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');

/** Selects an area by its English name in the zone list, whose button is labelled `listLabel`. */
const selectArea = async (page, nameEn, listLabel = 'All zones') => {
  await page.getByRole('button', { name: listLabel }).click();
  await page.getByRole('searchbox').filter({ visible: true }).fill(nameEn);
  await page.getByTestId('zone-row').first().click();
};

/** Opens the first cluster until a marker whose label matches `pinLabel` is visible, and returns it. */
const zoomToPin = async (page, pinLabel) => {
  const markers = page.getByTestId('map-marker');
  const pin = markers.and(page.getByRole('button', { name: pinLabel })).first();
  await expect(async () => {
    if (!(await pin.isVisible())) await markers.first().click({ timeout: 2000 });
    await waitForCamera(page);
    await expect(pin).toBeVisible({ timeout: 2000 });
  }).toPass();
  return pin;
};

module.exports = { selectArea, waitForCamera, zoomToPin };
