import { StyleSheet, View } from 'react-native';

import { GLOBE_COLORS } from '../../constants/map-colors';
import { RADIUS } from '../../constants/theme';
import { addOpacity } from '../../utils/color';

/** A bubble as the globe draws it: solid for a city, dashed for a whole country. */
export const BubbleSwatch = ({ isCountry }) => {
  const color = isCountry ? GLOBE_COLORS.country : GLOBE_COLORS.city;
  const backgroundColor = addOpacity(color, isCountry ? 0.2 : 0.6);
  return (
    <View style={[styles.swatch, { backgroundColor, borderColor: color }, isCountry && styles.dashed]} />
  );
};

const styles = StyleSheet.create({
  swatch: { width: 13, height: 13, borderWidth: 1, borderRadius: RADIUS.pill },
  dashed: { borderStyle: 'dashed' },
});
