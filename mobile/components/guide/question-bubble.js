import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { Text } from '../ui/text';

export const QuestionBubble = ({ text }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.primary }]}>
      <Text color="onPrimary" isVerbatim>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card + 2,
    borderBottomRightRadius: SPACING.xs,
  },
});
