import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useLocationRequest } from '../../hooks/use-location-request';
import { useAppStore } from '../../hooks/use-runtime';
import { useTranslation } from '../../hooks/use-translation';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/**
 * Shown above results while there is no position. It explains why an order by distance is not applied,
 * or with `canOffer` offers that order to a user who has not refused location for good.
 */
export const LocationPrompt = ({ search, canOffer }) => {
  const { t } = useTranslation();
  const { isGranted, requestLocation } = useLocationRequest();
  const canAskAgain = useAppStore('location', (location) => location.canAskAgain);
  const refreshPosition = useAppStore('location', (location) => location.refreshPosition);

  if (search.filters.sort === 'distance') {
    const requestLabel = canAskAgain ? t('search.location.allow') : t('search.location.openSettings');
    return (
      <Notice
        tone="warning"
        icon="navigate-outline"
        message={isGranted ? t('search.location.unknown') : t('search.location.denied')}
        style={styles.prompt}
      >
        <Button
          variant="outline"
          size="small"
          label={isGranted ? t('common.retry') : requestLabel}
          style={styles.action}
          onPress={isGranted ? refreshPosition : requestLocation}
        />
      </Notice>
    );
  }
  if (!canOffer || isGranted || !canAskAgain) return null;

  const sortByDistance = () => {
    requestLocation();
    search.setFilter('sort', 'distance');
  };
  return (
    <Button
      variant="tint"
      size="small"
      icon="navigate"
      label={t('search.location.offer')}
      style={styles.prompt}
      onPress={sortByDistance}
    />
  );
};

const styles = StyleSheet.create({
  prompt: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.xs },
  action: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
