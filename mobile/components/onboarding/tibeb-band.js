import { useId } from 'react';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/use-theme';

const HEIGHT = 12;
const TILE_WIDTH = 24;

/** The woven border of yellow and red diamonds. */
export const TibebBand = () => {
  const { colors } = useTheme();
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Defs>
        <Pattern id={id} width={TILE_WIDTH} height={HEIGHT} patternUnits="userSpaceOnUse">
          <Path d="M6 1 11 6 6 11 1 6Z" fill={colors.tibebYellow} />
          <Path d="M18 3 21 6 18 9 15 6Z" fill={colors.tibebRed} />
        </Pattern>
      </Defs>
      <Rect width="100%" height={HEIGHT} fill={colors.brandDeep} />
      <Rect width="100%" height={HEIGHT} fill={`url(#${id})`} />
    </Svg>
  );
};
