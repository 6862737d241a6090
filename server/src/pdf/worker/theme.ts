export const COLORS = {
  text: '#0F172A',
  secondaryText: '#475569',
  brand: '#1E3A8A',
  onBrand: '#FFFFFF',
  accent: '#F5C451',
  shading: '#F1F5F9',
  divider: '#E2E8F0',
  outline: '#94A3B8',
};

/** A4 geometry in points. */
export const PAGE = {
  width: 595.28,
  left: 40,
  contentWidth: 515,
  contentTop: 44,
  contentBottom: 786,
  footerTop: 804,
};

export const BLOCK_GAP = 18;
export const CORNER_RADIUS = 6;

export interface TextStyle {
  size: number;
  color: string;
  weight: 'Regular' | 'Bold';
}

export const TEXT_STYLES = {
  title: { size: 22, color: COLORS.text, weight: 'Bold' },
  subtitle: { size: 11, color: COLORS.brand, weight: 'Bold' },
  letterhead: { size: 17, color: COLORS.brand, weight: 'Bold' },
  heading: { size: 10.5, color: COLORS.text, weight: 'Bold' },
  label: { size: 8, color: COLORS.brand, weight: 'Bold' },
  body: { size: 9.5, color: COLORS.text, weight: 'Regular' },
  bold: { size: 9.5, color: COLORS.text, weight: 'Bold' },
  secondary: { size: 9, color: COLORS.secondaryText, weight: 'Regular' },
  caption: { size: 8, color: COLORS.secondaryText, weight: 'Regular' },
  total: { size: 12, color: COLORS.onBrand, weight: 'Bold' },
} satisfies Record<string, TextStyle>;
