import { StyleSheet } from 'react-native';

import { CATEGORIES } from '../../constants/categories';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { Chip } from '../ui/chip';
import { HorizontalScroll } from '../ui/horizontal-scroll';
import { Text } from '../ui/text';

/** The category and the area that the server read in the text. Removing one searches its words as a name. */
export const ReadingChips = ({ reading: { category, area }, onRemove }) => {
  const { t, language } = useTranslation();
  const chips = [
    category && {
      paramName: 'readCategory',
      icon: CATEGORIES[category].icon,
      label: t(`common.categories.${category}`),
    },
    area && { paramName: 'readArea', icon: 'location', label: getName(area, language) },
  ].filter(Boolean);
  if (chips.length === 0) return null;

  return (
    <HorizontalScroll>
      <Text variant="detail" color="textSecondary" style={styles.label}>
        {t('search.understoodAs')}
      </Text>
      {chips.map(({ paramName, icon, label }) => (
        <Chip
          key={paramName}
          icon={icon}
          label={label}
          trailingIcon="close"
          aria-label={t('search.removeChip', { name: label })}
          onPress={() => onRemove(paramName)}
        />
      ))}
    </HorizontalScroll>
  );
};

const styles = StyleSheet.create({
  label: { alignSelf: 'center' },
});
