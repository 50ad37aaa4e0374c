import { View } from 'react-native';

import { useAppStore } from '../../hooks/use-runtime';
import { useTranslation } from '../../hooks/use-translation';
import { Chip } from '../ui/chip';
import { HorizontalScroll } from '../ui/horizontal-scroll';
import { SectionHeader } from '../ui/section-header';

export const RecentSearches = ({ onSelect }) => {
  const { t } = useTranslation();
  const { recentSearches, clearRecentSearches } = useAppStore('settings', (settings) => settings);
  if (recentSearches.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('search.recent')}
        action={{ label: t('common.clear'), onPress: clearRecentSearches }}
      />
      <HorizontalScroll>
        {recentSearches.map((text) => (
          <Chip key={text} icon="time-outline" label={text} isVerbatim onPress={() => onSelect(text)} />
        ))}
      </HorizontalScroll>
    </View>
  );
};
