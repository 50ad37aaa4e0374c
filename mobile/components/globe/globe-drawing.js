import { useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { FramePath } from './frame-path';
import { SphereCircle } from './sphere-circle';
import { GLOBE_COLORS as COLORS } from '../../constants/map-colors';
import { ETHIOPIA_POSITION } from '../../utils/globe/communities';
import { createBubble, createRoute, drawFrame } from '../../utils/globe/projection';

const GLOW_SCALE = 1.16;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Dots on a sunflower spiral, which looks scattered and is the same on every launch. */
const STARS_PATH = Array.from({ length: 110 }, (_, index) => {
  const distance = 1080 + 1500 * Math.sqrt(((index * 37) % 110) / 110);
  const angle = index * GOLDEN_ANGLE;
  return `M${Math.round(distance * Math.cos(angle))} ${Math.round(distance * Math.sin(angle))}h1`;
}).join('');

/** `viewBox` places the origin, which is the globe's center. Stroke widths are in the same units. */
export const GlobeDrawing = ({ scene, view, selected, width, height, viewBox }) => {
  const selection = useMemo(() => {
    const communities = selected ? [selected] : [];
    return {
      bubbles: communities.map(createBubble),
      routes: communities.map((community) => createRoute(ETHIOPIA_POSITION, community)),
    };
  }, [selected]);
  const frame = useDerivedValue(() => drawFrame(scene, selection, view.get()));

  return (
    <Svg width={width} height={height} viewBox={viewBox}>
      <Defs>
        <RadialGradient id="globeGlow">
          <Stop offset={0.84} stopColor={COLORS.glow} stopOpacity={0.5} />
          <Stop offset={0.91} stopColor={COLORS.glow} stopOpacity={0.14} />
          <Stop offset={1} stopColor={COLORS.glow} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id="globeOcean" cx="38%" cy="30%" fx="38%" fy="30%" r="75%">
          <Stop offset={0} stopColor={COLORS.oceanLit} />
          <Stop offset={1} stopColor={COLORS.oceanShaded} />
        </RadialGradient>
        <RadialGradient id="globeShade" cx="42%" cy="36%" fx="42%" fy="36%" r="68%">
          <Stop offset={0.5} stopColor={COLORS.sky} stopOpacity={0} />
          <Stop offset={1} stopColor={COLORS.sky} stopOpacity={0.6} />
        </RadialGradient>
      </Defs>
      <Path
        d={STARS_PATH}
        stroke={COLORS.selected}
        strokeOpacity={0.35}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <SphereCircle view={view} scale={GLOW_SCALE} fill="url(#globeGlow)" />
      <SphereCircle view={view} fill="url(#globeOcean)" />
      <FramePath
        frame={frame}
        name="graticule"
        fill="none"
        stroke={COLORS.graticule}
        strokeOpacity={0.13}
        strokeWidth={3}
      />
      <FramePath
        frame={frame}
        name="land"
        fill={COLORS.land}
        stroke={COLORS.border}
        strokeOpacity={0.7}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <SphereCircle view={view} fill="url(#globeShade)" />
      <FramePath
        frame={frame}
        name="countries"
        fill={COLORS.country}
        fillOpacity={0.16}
        stroke={COLORS.country}
        strokeWidth={5}
        strokeDasharray="14 9"
      />
      <FramePath
        frame={frame}
        name="ethiopia"
        fill={COLORS.ethiopia}
        stroke={COLORS.ethiopia}
        strokeOpacity={0.3}
        strokeWidth={22}
        strokeLinejoin="round"
      />
      <FramePath
        frame={frame}
        name="cities"
        fill={COLORS.city}
        fillOpacity={0.55}
        stroke={COLORS.city}
        strokeWidth={5}
      />
      <FramePath
        frame={frame}
        name="route"
        fill="none"
        stroke={COLORS.city}
        strokeWidth={8}
        strokeDasharray="14 18"
        strokeLinecap="round"
      />
      <FramePath
        frame={frame}
        name="selected"
        fill={selected?.isCountry ? COLORS.country : COLORS.city}
        fillOpacity={selected?.isCountry ? 0.45 : 0.85}
        stroke={COLORS.selected}
        strokeWidth={11}
      />
    </Svg>
  );
};
