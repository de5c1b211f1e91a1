/** The look, once. The app's Paper theme and the console's MUI theme are both made from it. */

export const colors = {
  brand: '#FF8A00',
  brandPressed: '#E55A00',
  onBrand: '#1A1A1A',
  brandText: '#B45309',
  tint: '#FFF3E0',
  tintLight: '#FFF8F0',
  tintBorder: '#FFE1BF',
  page: '#F5F5F5',
  card: '#FFFFFF',
  line: '#EEEEEE',
  inputBorder: '#DDDDDD',
  text: '#1A1A1A',
  textSecondary: '#666666',
  darkGround: '#1A1A1A',
  onDark: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  error: '#C62828',
  errorTint: '#FDECEA',
  info: '#1565C0',
  infoTint: '#E3F2FD',
  qrInk: '#000000',
} as const;

export const rankColors = {
  regular: { ink: colors.brandText, ground: colors.tint },
  silver: { ink: '#455A64', ground: '#E3E8EB' },
  gold: { ink: '#6B4E00', ground: '#FFE082' },
  platinum: { ink: colors.onDark, ground: '#37334D' },
} as const;

export const radii = { input: 8, card: 12, tile: 18, pill: 20, sheet: 24 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const fontSizes = {
  caption: 12,
  body: 14,
  section: 16,
  header: 18,
  title: 20,
  heading: 24,
  figure: 28,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.08)',
  tile: '0 4px 8px rgba(0, 0, 0, 0.15)',
} as const;

export const MIN_TOUCH_SIZE = 44;
