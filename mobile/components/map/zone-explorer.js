import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AreaCounts } from './area-counts';
import { AreaHeading } from './area-heading';
import { CategoryChips } from './category-chips';
import { CornerButton } from './corner-button';
import { CountrySummary } from './country-summary';
import { MapSheet } from './map-sheet';
import { SubCityChips } from './sub-city-chips';
import { ZoneListSheet } from './zone-list-sheet';
import { ZoneMap } from './zone-map';
import { useAndroidBack } from '../../hooks/use-android-back';
import { useMapSelection } from '../../hooks/use-map-selection';
import { useTranslation } from '../../hooks/use-translation';

/** The map with its controls and its sheet. */
export const ZoneExplorer = ({ atlas, stage }) => {
  const { t } = useTranslation();
  const [category, setCategory] = useState();
  const [isListOpen, setIsListOpen] = useState(false);
  const selection = useMapSelection(atlas, stage);
  const { area, zone, layout, selectArea } = selection;

  const selectParent = () => selectArea(area === zone ? undefined : zone);
  useAndroidBack(Boolean(area), selectParent);

  return (
    <>
      <ZoneMap atlas={atlas} category={category} selection={selection} height={stage.height} />
      {area && <CornerButton side="left" icon="arrow-back" label={t('map.zoomOut')} onPress={selectParent} />}
      <CornerButton
        side="right"
        icon="list"
        label={t('map.list.title')}
        onPress={() => setIsListOpen(true)}
      />
      <View style={[styles.chips, { top: stage.topInset }, !layout.hasChips && styles.hidden]}>
        <CategoryChips category={category} onChange={setCategory} />
      </View>
      <MapSheet
        snapPoints={layout.snapPoints}
        isExpanded={selection.isExpanded}
        onToggle={selection.setIsExpanded}
      >
        {area ? (
          <>
            <AreaHeading atlas={atlas} area={area} onSelect={selectArea} />
            {area.subCities.length > 0 && (
              <SubCityChips subCities={area.subCities} category={category} onSelect={selectArea} />
            )}
            <AreaCounts area={area} activeCategory={category} />
          </>
        ) : (
          <CountrySummary atlas={atlas} category={category} onSelect={selectArea} />
        )}
      </MapSheet>
      {isListOpen && (
        <ZoneListSheet
          atlas={atlas}
          category={category}
          onSelect={selectArea}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chips: { position: 'absolute', left: 0, right: 0 },
  hidden: { display: 'none' },
});
