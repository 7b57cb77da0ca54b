export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radii = {
  input: 10,
  button: 12,
  card: 14,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 52,
  avatar: 40,
  icon: 22,
  iconSmall: 16,
  border: 1,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const ANIMATION_DURATION_MS = 200;
