import type { TextStyle } from 'react-native';

export const LIGHT_PALETTE = {
  isDark: false,
  background: '#FAFAFF',
  card: '#FFFFFF',
  /** The fill of a chip or a pressed row on a card. */
  cardMuted: '#F1F5F9',
  line: '#E2E8F0',
  /** The outline of an unchecked control: 3:1 against `card`. */
  outline: '#8494AB',
  text: '#1E293B',
  textSecondary: '#5B6B82',
  primary: '#4F46E5',
  primaryTint: '#EEF2FF',
  /** Content on a `primary`, `success` or `danger` fill. */
  onFill: '#FFFFFF',
  success: '#047857',
  warning: '#92400E',
  warningTint: '#FFFBEB',
  warningLine: '#F59E0B',
  danger: '#D11F1F',
  dangerTint: '#FEF2F2',
  dangerLine: '#EF4444',
  highlight: '#FEF3C7',
  heroStart: '#6366F1',
  heroEnd: '#4F46E5',
  onHero: '#FFFFFF',
  heroControl: 'rgba(255, 255, 255, 0.18)',
  avatar: '#7C3AED',
  toast: '#1E293B',
  toastText: '#F8FAFC',
  toastAction: '#C7D2FE',
  scrim: 'rgba(15, 23, 42, 0.5)',
  cardShadow: '0 2px 8px rgba(30, 41, 59, 0.06)',
  floatingShadow: '0 6px 16px rgba(49, 46, 129, 0.3)',
  kinds: {
    form: { icon: '#2563EB', tint: '#E3EDFE' },
    money: { icon: '#059669', tint: '#DCF5EC' },
    kit: { icon: '#EA580C', tint: '#FEEBDD' },
    event: { icon: '#7C3AED', tint: '#EEE8FE' },
    other: { icon: '#64748B', tint: '#E9ECF1' },
  },
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  isDark: true,
  background: '#0F172A',
  card: '#1E293B',
  cardMuted: '#2B394F',
  line: '#334155',
  outline: '#7C8BA1',
  text: '#F8FAFC',
  textSecondary: '#A3B1C6',
  primary: '#A5B4FC',
  primaryTint: '#312E81',
  onFill: '#0F172A',
  success: '#34D399',
  warning: '#FCD34D',
  warningTint: '#3A2E14',
  warningLine: '#B45309',
  danger: '#FB8C8C',
  dangerTint: '#3F1D24',
  highlight: '#4D3D10',
  toast: '#3B4A61',
  scrim: 'rgba(2, 6, 23, 0.7)',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  floatingShadow: '0 6px 16px rgba(0, 0, 0, 0.45)',
  kinds: {
    form: { icon: '#60A5FA', tint: '#22385B' },
    money: { icon: '#34D399', tint: '#1C4147' },
    kit: { icon: '#FB923C', tint: '#423535' },
    event: { icon: '#A78BFA', tint: '#32325E' },
    other: { icon: '#94A3B8', tint: '#2F3B4E' },
  },
};

/** The palette keys that text and icons may use. */
export type ForegroundColour =
  | 'text'
  | 'textSecondary'
  | 'primary'
  | 'onFill'
  | 'onHero'
  | 'heroEnd'
  | 'success'
  | 'warning'
  | 'danger'
  | 'toastText'
  | 'toastAction';

export const CHILD_COLOURS = {
  blue: '#0EA5E9',
  pink: '#EC4899',
  green: '#10B981',
  amber: '#F59E0B',
  violet: '#8B5CF6',
  red: '#EF4444',
  teal: '#0D9488',
  brown: '#A16207',
} as const;

export const LOGO_PEG_COLOURS = ['#38BDF8', '#FBBF24', '#F472B6'];

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  field: 12,
  card: 16,
  hero: 24,
  sheet: 32,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** Limits on the user's text size, so that words still fit a narrow screen. */
export const MAX_FONT_SCALE = {
  content: 2,
  heading: 1.7,
  /** Titles, and controls that stay pinned while the content scrolls. */
  pinned: 1.5,
} as const;

export const TYPOGRAPHY = {
  title: {
    fontSize: 26,
    lineHeight: 32,
    fontWeight: '800',
    letterSpacing: -0.4,
  },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '800',
    letterSpacing: -0.2,
  },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
