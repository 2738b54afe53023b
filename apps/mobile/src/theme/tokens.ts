const light = {
  ground: '#F8F3EA',
  card: '#FFFFFF',
  ink: '#22304F',
  muted: '#5E6274',
  line: '#E9E1D3',
  outline: '#8B8D99',
  /** Text on `ink`, `sky`, `coral` and `plum`. */
  onSolid: '#FFFFFF',
  sky: '#0F6B8A',
  skyTint: '#DDF0F7',
  coral: '#B93A24',
  coralTint: '#FDE7E0',
  sun: '#6F4E00',
  sunTint: '#FFF0C9',
  leaf: '#22683F',
  leafTint: '#E0F3E3',
  plum: '#5F42A3',
  plumTint: '#ECE5FA',
  scrim: 'rgba(22, 28, 43, 0.55)',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ground: '#161C2B',
  card: '#222A3E',
  ink: '#F4EFE5',
  muted: '#B0B5C6',
  line: '#343D55',
  outline: '#7F879E',
  onSolid: '#161C2B',
  sky: '#7FD0EC',
  skyTint: '#1D3B4D',
  coral: '#FF9C86',
  coralTint: '#4A2B2B',
  sun: '#FFD67A',
  sunTint: '#453A1F',
  leaf: '#8FDBA4',
  leafTint: '#213F33',
  plum: '#C5B0FA',
  plumTint: '#362E57',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };

/** Each tone is a strong colour for text and a tint to set it on. */
export const TONES = ['sky', 'coral', 'sun', 'leaf', 'plum'] as const;
export type Tone = (typeof TONES)[number];
export const tintOf = (tone: Tone) => `${tone}Tint` as const;

/** The paywall is plum by day and by night, so its colours don't follow the palette. */
export const paywallColours = {
  ground: ['#6A4BB0', '#3F2A78'],
  ink: '#FFFFFF',
  panel: 'rgba(24, 12, 60, 0.32)',
  action: '#FFC94D',
  onAction: '#22304F',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { tile: 16, card: 20, hero: 28, pill: 999 } as const;
export const size = { touch: 44, button: 56, column: 600 } as const;

export const shadow = {
  card: '0 3px 12px rgba(34, 48, 79, 0.07)',
  raised: '0 6px 20px rgba(34, 48, 79, 0.16)',
} as const;

export const font = {
  body: 'Nunito_600SemiBold',
  strong: 'Nunito_800ExtraBold',
  heavy: 'Nunito_900Black',
} as const;

export const typeScale = {
  display: { fontFamily: font.heavy, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: font.heavy, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: font.strong, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: font.strong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: font.body, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: font.strong, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: font.body, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: font.strong, fontSize: 13, lineHeight: 17 },
} as const;
