export const lightColors = {
  background: '#F5F7F7',
  surface: '#FFFFFF',
  border: '#E2E8E7',
  text: '#12201F',
  textSecondary: '#556563',
  accent: '#0B6259',
  onAccent: '#FFFFFF',
  accentTint: '#E1F2EF',
  header: '#0B4F49',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C9DEDB',
  headerTile: 'rgba(255, 255, 255, 0.13)',
  chartBar: '#B5DBD5',
  success: '#17663A',
  successTint: '#E1F5E8',
  warning: '#8A4B00',
  warningTint: '#FFF1D6',
  error: '#B42318',
  errorTint: '#FEE9E7',
  info: '#1D4FB8',
  infoTint: '#E4EDFF',
  inverse: '#12201F',
  onInverse: '#FFFFFF',
  accentOnInverse: '#5FD4C2',
  scrim: 'rgba(0, 0, 0, 0.5)',
  /** Documents are white in both themes, and so the marks on them are fixed. */
  paper: '#FFFFFF',
  highlightBorder: '#D98A00',
  highlightFill: 'rgba(255, 184, 48, 0.24)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0C1413',
  surface: '#16211F',
  border: '#263432',
  text: '#EAF2F0',
  textSecondary: '#9BAEAB',
  accent: '#5FD4C2',
  onAccent: '#05241F',
  accentTint: '#153833',
  header: '#0F332F',
  chartBar: '#28554F',
  success: '#7FDCA1',
  successTint: '#143221',
  warning: '#FFC668',
  warningTint: '#3A2B0E',
  error: '#FF9C92',
  errorTint: '#40191A',
  info: '#9DBDFF',
  infoTint: '#172A4D',
  inverse: '#EAF2F0',
  onInverse: '#12201F',
  accentOnInverse: '#0B6259',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A foreground color that has a background color named `${Tone}Tint`. */
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'info';
