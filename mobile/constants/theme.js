const SHARED_COLORS = {
  star: '#F59E0B',
  selection: '#FBBF24',
  onSelection: '#1F2937',
  // Text and controls on photos, patterns and other fixed dark grounds.
  onCover: '#FFFFFF',
  coverControl: 'rgba(0, 0, 0, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  black: '#000000',
  transparent: 'transparent',
  brand: '#078930',
  brandDeep: '#065F46',
  tibebYellow: '#FCDD09',
  tibebRed: '#DA121A',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  primary: '#078930',
  onPrimary: '#FFFFFF',
  primaryText: '#067A2B',
  primaryTint: '#E3F5E8',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  text: '#1F2937',
  textSecondary: '#636B78',
  border: '#E5E7EB',
  borderStrong: '#9CA3AF',
  error: '#DC2626',
  errorText: '#B91C1C',
  errorTint: '#FDE9E9',
  warningText: '#92400E',
  warningTint: '#FFF6E0',
  inverse: '#1F2937',
  onInverse: '#FFFFFF',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  primary: '#10B981',
  onPrimary: '#04140E',
  primaryText: '#10B981',
  primaryTint: '#0B2E22',
  background: '#000000',
  surface: '#121212',
  surfaceMuted: '#1F1F23',
  text: '#FAFAFA',
  textSecondary: '#A1A1AA',
  border: '#27272A',
  borderStrong: '#71717A',
  error: '#EF4444',
  errorText: '#F87171',
  errorTint: '#2A0F0F',
  warningText: '#FBBF24',
  warningTint: '#211906',
  inverse: '#FAFAFA',
  onInverse: '#1F2937',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const SCREEN_MARGIN = SPACING.lg;
export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 };
export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;
export const SHADOW = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.14)' };

export const TEXT_VARIANTS = {
  display: { size: 28, weight: 'bold' },
  title: { size: 24, weight: 'bold' },
  heading: { size: 20, weight: 'bold' },
  subheading: { size: 18, weight: 'semibold' },
  body: { size: 16, weight: 'regular' },
  bodyStrong: { size: 16, weight: 'semibold' },
  detail: { size: 14, weight: 'regular' },
  detailStrong: { size: 14, weight: 'semibold' },
  caption: { size: 12, weight: 'regular' },
  captionStrong: { size: 12, weight: 'semibold' },
};
