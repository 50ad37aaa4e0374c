import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSnapshot } from '../../hooks/use-saved-places';
import { useTranslation } from '../../hooks/use-translation';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const STATES = {
  complete: { icon: 'checkmark-circle', color: 'primaryText' },
  partial: { icon: 'checkmark-circle-outline', color: 'textSecondary' },
  missing: { icon: 'cloud-download-outline', color: 'warningText' },
};

const getCacheState = (snapshot) => {
  if (!snapshot) return 'missing';
  return snapshot.isComplete ? 'complete' : 'partial';
};

/** Tells how much of a saved place is on the device. */
export const CacheBadge = ({ placeId }) => {
  const { t } = useTranslation();
  const state = getCacheState(useSnapshot(placeId));
  const { icon, color } = STATES[state];
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="captionStrong" color={color} style={styles.label}>
        {t(`saved.cache.${state}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
  label: { flexShrink: 1 },
});
