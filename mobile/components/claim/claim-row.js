import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SubmissionStatus } from './submission-status';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { PlaceCover } from '../place/place-cover';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/**
 * One of the user's claims, with its own side margins. An approved claim opens the owner dashboard.
 * @param {{ claim: import('../../types/api').components['schemas']['Claim'] }} props
 */
export const ClaimRow = ({ claim }) => {
  const navigation = useNavigation();
  const { language } = useTranslation();
  const routeName = claim.status === 'approved' ? 'OwnerDashboard' : 'Place';
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate(routeName, { placeId: claim.placeId })}>
      <PlaceCover place={claim.place} iconSize={22} style={styles.cover} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{getName(claim.place, language)}</Text>
        <SubmissionStatus submission={claim} />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  cover: { width: 52, height: 52, borderRadius: RADIUS.control, alignSelf: 'flex-start' },
  texts: { flex: 1 },
});
