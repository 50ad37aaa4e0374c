// Writes the Ethiopian part of libphonenumber-js's complete metadata, so that the app bundles no other country.
import { writeFile } from 'node:fs/promises';

import metadata from 'libphonenumber-js/max/metadata';

const ethiopianMetadata = {
  version: metadata.version,
  country_calling_codes: { 251: ['ET'] },
  countries: { ET: metadata.countries.ET },
  nonGeographic: {},
};

await writeFile(
  new URL('../mobile/constants/phone-metadata.json', import.meta.url),
  `${JSON.stringify(ethiopianMetadata)}\n`,
);
