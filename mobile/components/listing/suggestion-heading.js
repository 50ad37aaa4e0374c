import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { describePlace } from '../../utils/names';
import { CategoryIcon } from '../place/category-icon';
import { Text } from '../ui/text';

export const SuggestionHeading = ({ suggestion, trailing, children }) => {
  const { t, language } = useTranslation();
  return (
    <View style={styles.heading}>
      <CategoryIcon category={suggestion.category} size={44} radius={RADIUS.control} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" isVerbatim>
          {suggestion.name}
        </Text>
        <Text variant="detail" color="textSecondary">
          {describePlace(suggestion, t, language)}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
