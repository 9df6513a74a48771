const LIGHT_COLORS = {
  background: '#F6F6F8',
  surface: '#FFFFFF',
  surfaceVariant: '#E6E8F4',
  onSurface: '#181B2A',
  onSurfaceVariant: '#565B72',
  outline: '#D0D3E0',
  outlineVariant: '#DCDFE9',
  primary: '#4F58B8',
  onPrimary: '#FFFFFF',
  inverseSurface: '#181B2A',
  inverseOnSurface: '#FFFFFF',
  error: '#B8322A',
  warning: '#7A4E00',
  warningContainer: '#FBEFD5',
  backdrop: 'rgba(15, 17, 26, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#0F111A',
    surface: '#1F2336',
    surfaceVariant: '#171B2E',
    onSurface: '#EEF0F8',
    onSurfaceVariant: '#A4AAC2',
    outline: '#454B68',
    outlineVariant: '#2E3349',
    primary: '#A9B1FF',
    onPrimary: '#12142A',
    inverseSurface: '#A9B1FF',
    inverseOnSurface: '#12142A',
    error: '#FF8F85',
    warning: '#F2C879',
    warningContainer: '#382D14',
    backdrop: 'rgba(0, 0, 0, 0.6)',
  },
};

/** Illustrations look the same in both schemes. */
export const ILLUSTRATION_COLORS = {
  skyTop: '#232A58',
  skyBottom: '#E08FE0',
  moon: '#FFF4DC',
  farHill: '#514893',
  middleHill: '#2B2E63',
  nearHill: '#161B38',
};
