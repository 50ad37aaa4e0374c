import { Platform } from 'react-native';

import { getName } from './names';

export const getAddress = (place, language) => (language === 'am' ? place.addressAm : place.addressEn);

/** Returns the URL that opens `place` in the phone's own maps app. */
export const getMapsAppUrl = (place, language) => {
  const position = `${place.lat},${place.lng}`;
  // Android reads the label between parentheses, so it cannot hold any.
  const label = encodeURIComponent(getName(place, language).replace(/[()]/g, ''));
  return Platform.OS === 'android'
    ? `geo:${position}?q=${position}(${label})`
    : `https://maps.apple.com/?ll=${position}&q=${label}`;
};

/** Returns the name, the address, a map link that any device opens, and a link that opens the place in Sefer. */
export const getShareText = (place, language) =>
  [
    getName(place, language),
    getAddress(place, language),
    `https://www.openstreetmap.org/?mlat=${place.lat}&mlon=${place.lng}#map=18/${place.lat}/${place.lng}`,
    `sefer://place/${place.id}`,
  ].join('\n');
