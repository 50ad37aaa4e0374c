import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { PlaceLabel } from '../place/place-label';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';

/** The place that a question is about. With `onPress` it is a link. */
export const QuestionSubject = ({ place, onPress }) => (
  <Card isFlush style={styles.card} onPress={onPress}>
    <PlaceLabel
      place={place}
      coverSize={48}
      trailing={onPress && <Icon name="chevron-forward" color="textSecondary" />}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
