/** The interface languages. Each is named in its own script, so that its readers find it from the other. */
export const LANGUAGES = [
  { code: 'am', name: 'አማርኛ', initial: 'አ' },
  { code: 'en', name: 'English', initial: 'A' },
];

export const APP_NAMES = { am: 'ሰፈር', en: 'Sefer' };
