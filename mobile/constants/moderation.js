/** The reasons that a reporter can choose. Only a review can be about a place that its writer has not visited. */
export const REPORT_REASONS = [
  'hate_speech',
  'personal_data',
  'advertising',
  'not_visited',
  'inaccurate',
  'other',
];

/** The standard reasons that a moderator can choose, by what is being decided. */
export const REASON_CODES = {
  claim: ['document_unreadable', 'document_mismatch', 'phone_unconfirmed'],
  content: ['advertising', 'personal_data', 'hate_speech'],
  suggestion: ['duplicate', 'private_home', 'unverified'],
  correction: ['unverified', 'advertising'],
  ownership: ['document_mismatch', 'unverified'],
};

/** The lists of the moderator's area. A key is also the list's path below /moderation. */
export const MODERATION_LISTS = {
  claims: { icon: 'storefront-outline', isQueue: true },
  reviews: { icon: 'hourglass-outline', isQueue: true },
  reports: { icon: 'flag-outline', isQueue: true },
  suggestions: { icon: 'location-outline', isQueue: true },
  corrections: { icon: 'create-outline', isQueue: true },
  hidden: { icon: 'eye-off-outline', isQueue: false },
  removals: { icon: 'trash-outline', isQueue: false },
  suspensions: { icon: 'ban-outline', isQueue: false },
  actions: { icon: 'reader-outline', isQueue: false },
};

export const CORRECTION_KIND_ICONS = {
  wrong: 'create-outline',
  closed: 'lock-closed-outline',
  duplicate: 'copy-outline',
  private_home: 'home-outline',
};
