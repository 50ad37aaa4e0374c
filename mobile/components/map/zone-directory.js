import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AreaCounts } from './area-counts';
import { ZoneRows } from './zone-rows';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useTranslation } from '../../hooks/use-translation';
import { getName } from '../../utils/names';
import { SearchField } from '../ui/search-field';
import { Sheet } from '../ui/sheet';

/** Takes the map's position in a build that cannot show one. */
export const ZoneDirectory = ({ atlas, stage }) => {
  const { t, language } = useTranslation();
  const [query, setQuery] = useState('');
  const [area, setArea] = useState(null);
  const closeSheet = () => setArea(null);
  return (
    <View style={[styles.fill, { paddingTop: stage.topInset }]}>
      <SearchField
        value={query}
        placeholder={t('map.list.search')}
        style={styles.search}
        onChangeText={setQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <ZoneRows atlas={atlas} query={query} onSelect={setArea} />
      </ScrollView>
      {area && (
        <Sheet isVisible title={getName(area, language)} onClose={closeSheet}>
          <AreaCounts area={area} onLeave={closeSheet} />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.sm },
});
