import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import diaspora from '../../assets/globe/diaspora.json';
import { CommunityListSheet } from '../../components/globe/community-list-sheet';
import { FigureDetails } from '../../components/globe/figure-details';
import { Globe } from '../../components/globe/globe';
import { GlobeControls } from '../../components/globe/globe-controls';
import { CornerButton } from '../../components/map/corner-button';
import { MapSheet } from '../../components/map/map-sheet';
import { Chip } from '../../components/ui/chip';
import { HorizontalScroll } from '../../components/ui/horizontal-scroll';
import { GLOBE_COLORS } from '../../constants/map-colors';
import { useGlobeRotation } from '../../hooks/use-globe-rotation';
import { useTranslation } from '../../hooks/use-translation';
import { getWorldTotal, listCommunities } from '../../utils/globe/communities';
import { describeDefinition, describeExtent } from '../../utils/globe/describe';
import { getOrientation } from '../../utils/globe/orientation';
import { getSnapPoints } from '../../utils/map/layout';
import { getName } from '../../utils/names';

const COMMUNITIES = listCommunities(diaspora);
const WORLD_TOTAL = getWorldTotal(diaspora);
const LARGEST_CITIES = COMMUNITIES.filter(({ isCountry }) => !isCountry).slice(0, 15);
const SHEET_HEIGHT = 224;
const GLOBE_SHARE = 0.94;

export const DiasporaView = ({ stage }) => {
  const translation = useTranslation();
  const { t, language } = translation;
  const isFocused = useIsFocused();
  const [selected, setSelected] = useState();
  const [isExpanded, setIsExpanded] = useState(true);
  const [isListOpen, setIsListOpen] = useState(false);

  const snapPoints = getSnapPoints(stage, SHEET_HEIGHT);
  const skyHeight = stage.height - stage.topInset - snapPoints[1];
  const center = { x: stage.width / 2, y: stage.topInset + skyHeight / 2 };
  const radius = (Math.min(stage.width, skyHeight) * GLOBE_SHARE) / 2;
  const rotation = useGlobeRotation(radius);

  const turnToCommunity = (community) => {
    setSelected(community);
    rotation.turnTo(getOrientation(community));
  };

  return (
    <View style={styles.sky}>
      {isFocused && <StatusBar style="light" />}
      <Globe
        communities={COMMUNITIES}
        selected={selected}
        rotation={rotation}
        stage={stage}
        center={center}
        radius={radius}
        onSelect={setSelected}
      />
      <CornerButton
        side="right"
        icon="list"
        label={t('globe.list.title')}
        onPress={() => setIsListOpen(true)}
      />
      <GlobeControls bottom={snapPoints[isExpanded ? 1 : 0]} onZoom={rotation.zoomBy} />
      <MapSheet snapPoints={snapPoints} isExpanded={isExpanded} onToggle={setIsExpanded}>
        {selected ? (
          <FigureDetails
            title={getName(selected, language)}
            subtitle={describeExtent(selected, translation)}
            definition={describeDefinition(selected, translation)}
            figure={selected}
          />
        ) : (
          <FigureDetails
            title={t('globe.title')}
            subtitle={t('globe.hint')}
            definition={t('globe.totalDefinition')}
            figure={WORLD_TOTAL}
          />
        )}
        <HorizontalScroll>
          {LARGEST_CITIES.map((community) => (
            <Chip
              key={community.id}
              label={getName(community, language)}
              isSelected={community === selected}
              onPress={() => turnToCommunity(community)}
            />
          ))}
        </HorizontalScroll>
      </MapSheet>
      {isListOpen && (
        <CommunityListSheet
          communities={COMMUNITIES}
          onSelect={turnToCommunity}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  sky: { flex: 1, backgroundColor: GLOBE_COLORS.sky },
});
