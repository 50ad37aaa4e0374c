import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLikelyDuplicates } from '../../hooks/use-listings';
import { useTranslation } from '../../hooks/use-translation';
import { PlaceRow } from '../place/place-row';
import { Notice } from '../ui/notice';

/** Lists the places that `suggestion` may repeat. It draws nothing if there are none. */
export const DuplicateWarning = ({ suggestion, message }) => {
  const { t } = useTranslation();
  const duplicates = useLikelyDuplicates(suggestion);
  if (duplicates.length === 0) return null;
  return (
    <View style={styles.warning}>
      <Notice tone="warning" icon="copy-outline" title={t('claim.add.duplicateTitle')} message={message} />
      {duplicates.map((place) => (
        <PlaceRow key={place.id} place={place} origin={suggestion} style={styles.row} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  warning: { gap: SPACING.xs },
  row: { paddingLeft: 0, paddingRight: 0 },
});
