import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import {BRAND_COLOR} from './brand';

export type Tone =
  'neutral' | 'brand' | 'info' | 'success' | 'warning' | 'danger';
type Tones = Record<Tone, {fill: string; text: string}>;
export type AppTheme = MD3Theme & {tones: Tones};

type Palette = Pick<
  MD3Theme['colors'],
  | 'primary'
  | 'onPrimary'
  | 'background'
  | 'surface'
  | 'onSurface'
  | 'onSurfaceVariant'
  | 'outline'
  | 'outlineVariant'
  | 'inverseSurface'
  | 'inverseOnSurface'
  | 'inversePrimary'
>;

// Each weight is its own family: Android does not pick a custom font's file by `fontWeight`.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

function createFont(
  weight: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
): MD3Theme['fonts']['bodyLarge'] {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontWeight: 'normal',
    letterSpacing: 0,
    fontSize,
    lineHeight,
  };
}

const fonts = {
  ...configureFonts({config: {fontFamily: FONT_FAMILIES.regular}}),
  displaySmall: createFont('bold', 34, 42),
  headlineSmall: createFont('bold', 24, 30),
  titleLarge: createFont('semiBold', 20, 26),
  titleMedium: createFont('semiBold', 16, 22),
  titleSmall: createFont('semiBold', 14, 20),
  labelLarge: createFont('semiBold', 14, 20),
  labelMedium: createFont('medium', 12, 16),
  labelSmall: createFont('semiBold', 12, 16),
  bodyLarge: createFont('regular', 16, 24),
  bodyMedium: createFont('regular', 14, 20),
  bodySmall: createFont('regular', 12, 16),
};

function createTheme(base: MD3Theme, palette: Palette, tones: Tones): AppTheme {
  const {surface} = palette;
  return {
    ...base,
    fonts,
    tones,
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.onSurface,
      primaryContainer: tones.brand.fill,
      onPrimaryContainer: tones.brand.text,
      secondaryContainer: tones.brand.fill,
      onSecondaryContainer: tones.brand.text,
      tertiaryContainer: tones.brand.fill,
      surfaceVariant: tones.neutral.fill,
      backdrop: 'rgba(0, 0, 0, 0.45)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(
  MD3LightTheme,
  {
    primary: BRAND_COLOR,
    onPrimary: '#FFFFFF',
    background: '#F1F4F3',
    surface: '#FFFFFF',
    onSurface: '#161D1C',
    onSurfaceVariant: '#52605E',
    outline: '#7C8987',
    outlineVariant: '#DDE4E2',
    inverseSurface: '#2B3231',
    inverseOnSurface: '#F1F4F3',
    inversePrimary: '#7FD6D1',
  },
  {
    neutral: {fill: '#E8ECEB', text: '#3F4948'},
    brand: {fill: '#D2EFEB', text: '#00504E'},
    info: {fill: '#DFE5FF', text: '#1B34AD'},
    success: {fill: '#DBF1DC', text: '#145A1D'},
    warning: {fill: '#FFEBC8', text: '#6F4500'},
    danger: {fill: '#FDE2DF', text: '#9C1A15'},
  },
);

export const darkTheme = createTheme(
  MD3DarkTheme,
  {
    primary: '#7FD6D1',
    onPrimary: '#003735',
    background: '#0E1413',
    surface: '#1A2120',
    onSurface: '#E0E6E4',
    onSurfaceVariant: '#A9B6B3',
    outline: '#7F8C8A',
    outlineVariant: '#333D3B',
    inverseSurface: '#E0E6E4',
    inverseOnSurface: '#1A2120',
    inversePrimary: BRAND_COLOR,
  },
  {
    neutral: {fill: '#2C3433', text: '#C9D3D1'},
    brand: {fill: '#0B403E', text: '#A5F0EA'},
    info: {fill: '#24316B', text: '#CBD5FF'},
    success: {fill: '#1B4022', text: '#B4E8B7'},
    warning: {fill: '#4A3410', text: '#FFD994'},
    danger: {fill: '#5A1D19', text: '#FFCDC7'},
  },
);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
