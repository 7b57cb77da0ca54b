export type { ColorName, Colors, Tone } from './colors';
export { createStyles } from './createStyles';
export {
  ANIMATION_DURATION_MS,
  opacities,
  radii,
  sizes,
  spacing,
} from './spacing';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { Appearance, Theme } from './ThemeProvider';
export { typography } from './typography';
export type { TextVariant } from './typography';
