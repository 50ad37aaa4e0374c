import { TRANSLATORS } from '../locales';
import { useAppStore } from './use-runtime';

/** Returns the interface language and its `t(key, values)` function. */
export const useTranslation = () => {
  const language = useAppStore('settings', (settings) => settings.language);
  return { language, t: TRANSLATORS[language] };
};
