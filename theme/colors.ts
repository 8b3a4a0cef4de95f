export const lightColors = {
  primary: '#01589F',
  onPrimary: '#FFFFFF',
  header: '#014F8F',
  onHeader: '#FFFFFF',
  headerChip: '#2769A0',
  tint: '#E3F2FD',
  page: '#FAFAFA',
  surface: '#FFFFFF',
  raised: '#F5F5F5',
  divider: '#E0E0E0',
  fieldBorder: '#8A8A8A',
  text: '#212121',
  secondaryText: '#424242',
  caption: '#616161',
  placeholder: '#6E6E6E',
  success: '#2E7D32',
  successBackground: '#E8F5E9',
  warning: '#9A4A00',
  warningBackground: '#FFF3E0',
  error: '#C62828',
  errorBackground: '#FFEBEE',
  scrim: 'rgba(0, 0, 0, 0.55)',
  viewfinder: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#00BFA5',
  onPrimary: '#00251F',
  header: '#004D43',
  onHeader: '#FFFFFF',
  headerChip: '#26685F',
  tint: '#00332D',
  page: '#121212',
  surface: '#1E1E1E',
  raised: '#2A2A2A',
  divider: '#333333',
  fieldBorder: '#7A7A7A',
  text: '#FFFFFF',
  secondaryText: '#E0E0E0',
  caption: '#BDBDBD',
  placeholder: '#AAAAAA',
  success: '#81C784',
  successBackground: '#1B3520',
  warning: '#FFD54F',
  warningBackground: '#3A2E00',
  error: '#EF9A9A',
  errorBackground: '#3B0B0E',
  scrim: 'rgba(0, 0, 0, 0.7)',
  viewfinder: '#000000',
};

export const TONE_COLORS = {
  neutral: { foreground: 'secondaryText', background: 'raised' },
  primary: { foreground: 'primary', background: 'tint' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  error: { foreground: 'error', background: 'errorBackground' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
