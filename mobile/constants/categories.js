/** @typedef {import('../types/api').components['schemas']['Category']} Category */

/** `color` is the ground of covers and pins. `lightColor` is the icon on a dark surface. */
export const CATEGORIES = {
  restaurant: { icon: 'restaurant', color: '#C2410C', lightColor: '#FB923C' },
  cafe: { icon: 'cafe', color: '#92400E', lightColor: '#D9A066' },
  hotel: { icon: 'bed', color: '#4338CA', lightColor: '#A5B4FC' },
  hospital: { icon: 'medkit', color: '#BE123C', lightColor: '#FB7185' },
  pharmacy: { icon: 'bandage', color: '#0F766E', lightColor: '#2DD4BF' },
  bank: { icon: 'card', color: '#1D4ED8', lightColor: '#60A5FA' },
  school: { icon: 'school', color: '#7E22CE', lightColor: '#C084FC' },
  market: { icon: 'basket', color: '#4D7C0F', lightColor: '#A3E635' },
  fuel: { icon: 'fuel-pump', color: '#475569', lightColor: '#94A3B8' },
  landmark: { icon: 'obelisk', color: '#A16207', lightColor: '#FACC15' },
};

/** @type {Category[]} The categories whose places mostly have a manager and no owner. */
export const INSTITUTION_CATEGORY_IDS = ['hospital', 'school', 'landmark'];

/** @type {Category[]} */
export const CATEGORY_IDS = Object.keys(CATEGORIES);
