import { StyleSheet, View } from 'react-native';

import { OutboxCard } from './outbox-card';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useOutboxItems } from '../../hooks/use-outbox';

/** A card for each of the account's unsent reviews, or only for that of `placeId`. It has its own margins. */
export const OutboxStatus = ({ placeId, style }) => {
  const items = useOutboxItems(placeId);
  if (items.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {items.map((item) => (
        <OutboxCard key={item.id} item={item} showsPlace={!placeId} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
