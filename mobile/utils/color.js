const CHANNEL_OFFSETS = [1, 3, 5];

const toHexByte = (value) => Math.round(value).toString(16).padStart(2, '0');

const getChannel = (color, offset) => parseInt(color.slice(offset, offset + 2), 16);

/** Returns the `#RRGGBB` colour that lies `fraction` of the way from `from` to `to`. */
export const mixColors = (from, to, fraction) =>
  `#${CHANNEL_OFFSETS.map((offset) =>
    toHexByte(getChannel(from, offset) * (1 - fraction) + getChannel(to, offset) * fraction),
  ).join('')}`;

/** Adds `opacity`, from 0 to 1, to a `#RRGGBB` colour. */
export const addOpacity = (color, opacity) => `${color}${toHexByte(opacity * 255)}`;
