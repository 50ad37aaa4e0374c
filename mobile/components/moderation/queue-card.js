import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { PlaceLabel } from '../place/place-label';
import { Card } from '../ui/card';
import { Divider } from '../ui/divider';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

/** One item of a moderator's list. Its place, if it has one, opens the moderator's tools for that place. */
export const QueueCard = ({ place, children }) => {
  const navigation = useNavigation();
  return (
    <Card testID="queue-card" style={styles.card}>
      {place && (
        <>
          <Touchable onPress={() => navigation.push('ManagePlace', { placeId: place.id })}>
            <PlaceLabel
              place={place}
              coverSize={44}
              trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            />
          </Touchable>
          <Divider />
        </>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.md },
});
