import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Icon } from '../ui/icon';
import { Pattern } from '../ui/pattern';
import { Photo } from '../ui/photo';

/** A clip's still picture, or the woven pattern, under a play symbol. `style` gives the size. */
export const ClipPoster = ({ clip, contentFit = 'cover', style }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.poster, style]}>
      {clip.posterKey ? (
        <Photo
          mediaKey={clip.posterKey}
          contentFit={contentFit}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.brandDeep }]}
        />
      ) : (
        <Pattern />
      )}
      <View style={[styles.symbol, { backgroundColor: colors.scrim }]}>
        <Icon name="play" size={30} color="onCover" style={styles.icon} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  poster: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  symbol: {
    width: 68,
    height: 68,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A triangle looks centred a little to the right of its box.
  icon: { marginLeft: 4 },
});
