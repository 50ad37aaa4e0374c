import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import { useTheme } from '../../hooks/use-theme';
import { mixColors } from '../../utils/color';
import { hashText } from '../../utils/text';
import { Icon } from '../ui/icon';
import { Pattern } from '../ui/pattern';
import { Photo } from '../ui/photo';

const SHADE_COUNT = 5;

/**
 * A place's cover photo over a pattern in its category's colour, varied by its id. `style` gives the size.
 * An `iconSize` of 0 leaves the category's icon out.
 */
export const PlaceCover = ({ place, iconSize = 26, tileSize = 26, photoSize = 'thumbnail', style }) => {
  const { colors } = useTheme();
  const { icon, color, lightColor } = CATEGORIES[place.category];
  const hash = hashText(place.id);
  const shade = (hash % SHADE_COUNT) / SHADE_COUNT;
  return (
    <View style={[styles.cover, style]}>
      <Pattern
        fromColor={mixColors(color, lightColor, shade * 0.45)}
        toColor={mixColors(color, colors.black, 0.32 - shade * 0.35)}
        tileSize={tileSize}
        motifIndex={Math.floor(hash / SHADE_COUNT)}
      />
      {iconSize > 0 && (
        <View>
          <Icon name={icon} size={iconSize} color="onCover" />
        </View>
      )}
      {place.coverKey && (
        <Photo
          mediaKey={place.coverKey}
          size={photoSize}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.transparent }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
