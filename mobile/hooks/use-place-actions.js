import { Linking, Share } from 'react-native';

import { useToast } from './use-toast';
import { useTranslation } from './use-translation';
import { getMapsAppUrl, getShareText } from '../utils/place-links';

/** Returns the actions that hand a place to another app. */
export const usePlaceActions = (place) => {
  const { t, language } = useTranslation();
  const { showToast } = useToast();
  const showFailure = () => showToast(t('place.noAppForAction'), 'error');
  return {
    callPhone: (e164) => Linking.openURL(`tel:${e164}`).catch(showFailure),
    openInMaps: () => Linking.openURL(getMapsAppUrl(place, language)).catch(showFailure),
    sharePlace: () => Share.share({ message: getShareText(place, language) }).catch(showFailure),
  };
};
