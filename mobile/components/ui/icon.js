import Svg, { Path } from 'react-native-svg';

import { Ionicons } from '../../constants/ionicons';
import { useTheme } from '../../hooks/use-theme';

// Ionicons has no fuel pump and no monument. These are drawn on a 24-point grid.
const DRAWN_ICONS = {
  'fuel-pump':
    'M6 2.5h6A2.5 2.5 0 0 1 14.5 5v6h.8a2.4 2.4 0 0 1 2.4 2.4v3.1a.75.75 0 0 0 1.5 0v-5.7h-.4a1.6 1.6 0 0 1-1.6-1.6V6.9l-1.4-1.4L17 4.3l3.2 3.2c.45.45.7 1.05.7 1.7v7.3a2.45 2.45 0 0 1-4.9 0v-3.1a.7.7 0 0 0-.7-.7h-.8v6.8h1v2h-13v-2h1V5A2.5 2.5 0 0 1 6 2.5zM6 5v4.5h6V5z',
  obelisk:
    'M12 1.2a2.7 2.7 0 0 1 2.7 2.7v.6h-.8L15.6 18H8.4l1.7-13.5h-.8v-.6A2.7 2.7 0 0 1 12 1.2zM11.2 6.5v1.7h1.6V6.5zM11.1 9.8v1.7h1.8V9.8zM11 13.3v3.2h2v-3.2zM6.5 18.8h11v1.5H20v2H4v-2h2.5z',
};

/** A decorative icon. `color` is a theme colour's name or a colour value. */
export const Icon = ({ name, size = 20, color = 'text', style }) => {
  const { colors } = useTheme();
  const colorValue = colors[color] ?? color;
  if (name in DRAWN_ICONS) {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={style}>
        <Path d={DRAWN_ICONS[name]} fill={colorValue} fillRule="evenodd" />
      </Svg>
    );
  }
  return <Ionicons aria-hidden name={name} size={size} color={colorValue} style={style} />;
};
