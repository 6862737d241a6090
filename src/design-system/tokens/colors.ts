/** The same in both themes: the brand, and whatever sits on the navy gradient. */
const fixedColors = {
  navy: '#132B66',
  night: '#040814',
  gold: '#F5C451',
  goldLight: '#FBE08F',
  sky: '#60A5FA',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#D3DDF5',
  onGradientTint: 'rgba(255, 255, 255, 0.18)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  backdrop: 'rgba(8, 20, 48, 0.55)',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  panel: '#F1F5F9',
  track: '#E2E8F0',
  segmentTrack: '#E2E8F0',
  segmentThumb: '#FFFFFF',
  border: '#E5EAF1',
  borderStrong: '#8492A6',
  text: '#0F172A',
  textSecondary: '#475569',
  placeholder: '#64748B',
  primary: '#1E3A8A',
  onPrimary: '#FFFFFF',
  brand: '#1E3A8A',
  brandTint: '#EFF6FF',
  brandOverlay: 'rgba(59, 130, 246, 0.14)',
  success: '#047857',
  successTint: '#DCFCE7',
  successFill: '#10B981',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningFill: '#D97706',
  danger: '#B91C1C',
  dangerTint: '#FEE9E9',
  red: '#B91C1C',
  redTint: '#F9EAEA',
  orange: '#B45309',
  orangeTint: '#FBEFE1',
  green: '#15803D',
  greenTint: '#E6F2EA',
  blue: '#0369A1',
  blueTint: '#E3EFF5',
  purple: '#7E22CE',
  purpleTint: '#F2E9FB',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#040814',
  backdrop: 'rgba(1, 3, 10, 0.78)',
  card: '#0D1730',
  muted: '#17223F',
  panel: '#091022',
  track: '#263353',
  segmentTrack: '#17223F',
  segmentThumb: '#2F416F',
  border: '#222E4B',
  borderStrong: '#66759A',
  text: '#F8FAFC',
  textSecondary: '#B6C2D6',
  placeholder: '#94A3B8',
  primary: '#F5C451',
  onPrimary: '#040814',
  brand: '#93C5FD',
  brandTint: '#16254D',
  brandOverlay: 'rgba(59, 130, 246, 0.2)',
  success: '#34D399',
  successTint: '#0E3139',
  successFill: '#34D399',
  warning: '#F5C451',
  warningTint: '#2E2A20',
  warningFill: '#F5C451',
  danger: '#FCA5A5',
  dangerTint: '#381C2A',
  red: '#FCA5A5',
  redTint: '#332239',
  orange: '#FDBA74',
  orangeTint: '#332B35',
  green: '#86EFAC',
  greenTint: '#15323A',
  blue: '#7DD3FC',
  blueTint: '#142F4D',
  purple: '#D8B4FE',
  purpleTint: '#292651',
};

export const gradients = {
  summary: ['#081430', '#132B66', '#1E3A8A', '#2748B0'],
  nightSky: ['#040814', '#0D1D47', '#1E3A8A'],
};

export type Tone =
  | 'neutral'
  | 'brand'
  | 'success'
  | 'warning'
  | 'danger'
  | 'red'
  | 'orange'
  | 'green'
  | 'blue'
  | 'purple';

interface ToneColors {
  foreground: ColorName;
  background: ColorName;
}

/** Returns a text colour and the tinted background on which it has AA contrast. */
export function getToneColors(tone: Tone): ToneColors {
  return tone === 'neutral'
    ? { foreground: 'textSecondary', background: 'muted' }
    : { foreground: tone, background: `${tone}Tint` };
}

/** Like `getToneColors`, but brand is translucent, so that it shows on a selected row or a panel. */
export function getOverlayToneColors(tone: Tone): ToneColors {
  return tone === 'brand'
    ? { foreground: 'brand', background: 'brandOverlay' }
    : getToneColors(tone);
}
