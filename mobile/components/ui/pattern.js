import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern as SvgPattern, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../hooks/use-theme';

// Motifs of the tibeb border of Ethiopian cloth, on a 40-point tile.
const MOTIFS = [
  { lines: 'M20 0 40 20 20 40 0 20Z', fills: 'M20 13 27 20 20 27 13 20Z' },
  {
    lines: 'M20 3 37 20 20 37 3 20ZM20 11 29 20 20 29 11 20Z',
    fills: 'M0 0H5L0 5ZM40 0V5L35 0ZM0 40V35L5 40ZM40 40H35L40 35Z',
  },
  {
    lines: 'M0 10 10 0 20 10 30 0 40 10M0 30 10 40 20 30 30 40 40 30',
    fills: 'M10 14 16 20 10 26 4 20ZM30 14 36 20 30 26 24 20Z',
  },
  { lines: 'M20 0 40 20 20 40 0 20Z', fills: 'M18 12H22V18H28V22H22V28H18V22H12V18H18Z' },
];

/** Fills its parent with the woven pattern over a gradient. Any integer `motifIndex` selects a motif. */
export const Pattern = ({ fromColor, toColor, tileSize = 48, motifIndex = 0 }) => {
  const { colors } = useTheme();
  const id = useId();
  const { lines, fills } = MOTIFS[motifIndex % MOTIFS.length];
  const transform = `scale(${tileSize / 40})`;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={`${id}gradient`} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={fromColor ?? colors.brand} />
          <Stop offset="1" stopColor={toColor ?? colors.brandDeep} />
        </LinearGradient>
        <SvgPattern id={`${id}tile`} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
          <Path
            d={lines}
            transform={transform}
            fill="none"
            stroke={colors.onCover}
            strokeOpacity={0.14}
            strokeWidth={1.3}
          />
          <Path d={fills} transform={transform} fill={colors.onCover} fillOpacity={0.12} />
        </SvgPattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id}gradient)`} />
      <Rect width="100%" height="100%" fill={`url(#${id}tile)`} />
    </Svg>
  );
};
