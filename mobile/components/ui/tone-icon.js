import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { RADIUS } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useTheme } from '../../hooks/use-theme';

/** An icon on a tinted tile. */
export const ToneIcon = ({ icon, tone = 'success' }) => {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
