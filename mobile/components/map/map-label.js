import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { addOpacity } from '../../utils/color';
import { LABEL_LINE_HEIGHT } from '../../utils/map/labels';
import { Text } from '../ui/text';

/** A name on the map. `isCompact` fits several side by side. */
export const MapLabel = ({ text, isCompact = false, lineCount = 1 }) => {
  const { colors } = useTheme();
  const backgroundColor = isCompact ? addOpacity(colors.surface, 0.88) : colors.inverse;
  return (
    <View collapsable={false} style={[styles.label, isCompact && styles.compact, { backgroundColor }]}>
      <Text
        variant="captionStrong"
        color={isCompact ? 'text' : 'onInverse'}
        allowFontScaling={false}
        numberOfLines={lineCount}
        align="center"
        style={isCompact && styles.compactText}
      >
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.pill },
  compact: { paddingHorizontal: 4, paddingVertical: 0, borderRadius: RADIUS.small },
  compactText: { fontSize: 11, lineHeight: LABEL_LINE_HEIGHT },
});
