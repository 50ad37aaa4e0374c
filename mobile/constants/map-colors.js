/** Each ramp runs from few places to many. `shades` colours zones, and `raisedShades` sub-cities. */
export const LIGHT_MAP_COLORS = {
  ground: '#EEEFE9',
  water: '#D5E3E6',
  road: '#FFFFFF',
  baseLabel: '#636B78',
  empty: '#F4FAF4',
  shades: ['#DAF3E0', '#B2E5C0', '#7CCE96', '#3DAB62', '#078930'],
  border: '#FFFFFF',
  wall: ['#2A5F42', '#4A8A64'],
  shadow: '#1F3A2A',
  raised: '#FBBF24',
  raisedShades: ['#FEF0B8', '#FDE28A', '#FCD34D', '#FBBF24', '#F59E0B'],
  raisedWall: ['#8A3B08', '#C2610C'],
  raisedBorder: '#FFFFFF',
  position: '#1A73E8',
  column: { top: '#FDE68A', left: '#F9A81B', right: '#C2610C', edge: '#8A3B08' },
};

export const DARK_MAP_COLORS = {
  ...LIGHT_MAP_COLORS,
  ground: '#0A100E',
  water: '#081820',
  road: '#27322E',
  baseLabel: '#A1A1AA',
  empty: '#1C2B25',
  shades: ['#1B4534', '#1A5E44', '#177F59', '#14A873', '#34D9A0'],
  border: '#0A1712',
  wall: ['#08281D', '#23604A'],
  shadow: '#000000',
  raisedBorder: '#FFF6E0',
};

/** The globe floats in the same night sky in both themes. */
export const GLOBE_COLORS = {
  sky: '#04140E',
  control: '#20332C',
  glow: '#10B981',
  oceanLit: '#17506B',
  oceanShaded: '#071E2B',
  graticule: '#7DD3FC',
  land: '#22734F',
  border: '#0B2B26',
  ethiopia: '#3DF0AE',
  city: '#FBBF24',
  country: '#BAE6FD',
  selected: '#FFFFFF',
};
