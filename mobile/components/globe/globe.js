import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BubbleLabel } from './bubble-label';
import { GlobeDrawing } from './globe-drawing';
import world from '../../assets/globe/world.json';
import { useTranslation } from '../../hooks/use-translation';
import { createScene, findBubble, GLOBE_RADIUS } from '../../utils/globe/projection';

const TAP_TOLERANCE = 18;

/** Fills `stage` with a globe of `radius` points around `center`. A tap that misses every bubble selects nothing. */
export const Globe = ({ communities, selected, rotation, stage, center, radius, onSelect }) => {
  const { t } = useTranslation();
  const scene = useMemo(() => createScene(world, communities), [communities]);
  const pointsPerUnit = radius / GLOBE_RADIUS;
  const viewBox = [-center.x, -center.y, stage.width, stage.height].map((points) => points / pointsPerUnit);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => {
      const point = { x: (x - center.x) / pointsPerUnit, y: (y - center.y) / pointsPerUnit };
      const id = findBubble(scene, rotation.view.get(), point, TAP_TOLERANCE / pointsPerUnit);
      onSelect(communities.find((community) => community.id === id));
    });

  return (
    <GestureDetector gesture={Gesture.Race(rotation.gesture, tap)}>
      <View accessible role="img" aria-label={t('globe.description')} collapsable={false}>
        <GlobeDrawing
          scene={scene}
          view={rotation.view}
          selected={selected}
          width={stage.width}
          height={stage.height}
          viewBox={viewBox.join(' ')}
        />
        {selected && (
          <BubbleLabel
            community={selected}
            view={rotation.view}
            center={center}
            pointsPerUnit={pointsPerUnit}
          />
        )}
      </View>
    </GestureDetector>
  );
};
