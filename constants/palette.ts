export type Scheme = 'light' | 'dark';

export const COLOURS = {
  light: {
    ground: '#F0F4F8',
    surface: '#FFFFFF',
    card: '#FFFFFF',
    well: '#F8FAFC',
    border: 'rgba(0,0,0,0.10)',
    outline: 'rgba(0,0,0,0.22)',
    scrim: 'rgba(0,0,0,0.5)',
    text: '#0B1120',
    muted: '#475569',
  },
  dark: {
    ground: '#0B1120',
    surface: '#131D35',
    card: '#1A2540',
    well: '#0F1829',
    border: 'rgba(255,255,255,0.10)',
    outline: 'rgba(255,255,255,0.22)',
    scrim: 'rgba(0,0,0,0.7)',
    text: '#F0F4FF',
    muted: '#94A3B8',
  },
} as const;

/** Text on a solid accent or a gradient. */
export const ON_ACCENT = '#FFFFFF';

// Each hue as [on light grounds and under white text, on dark grounds, the gradient's dark end].
const HUES = {
  indigo: ['#4F46E5', '#A5B4FC', '#1E1B4B'],
  blue: ['#1D4ED8', '#93C5FD', '#0F1B45'],
  cyan: ['#0B6A84', '#67E8F9', '#082F44'],
  teal: ['#0D6E66', '#5EEAD4', '#042F2E'],
  green: ['#046C4E', '#6EE7B7', '#022C22'],
  lime: ['#446E0D', '#BEF264', '#1A2E05'],
  amber: ['#A14A07', '#FCD34D', '#451A03'],
  orange: ['#B43C0B', '#FDBA74', '#431407'],
  red: ['#B91C1C', '#FCA5A5', '#450A0A'],
  pink: ['#BE185D', '#F9A8D4', '#500724'],
  violet: ['#6D28D9', '#C4B5FD', '#2E1065'],
  slate: ['#475569', '#CBD5E1', '#0F172A'],
} as const;

export type Hue = keyof typeof HUES;
export const HUE_NAMES = Object.keys(HUES) as Hue[];

export type Accent = {
  /** Text and icons on the ground, a card or `tint`. */
  ink: string;
  /** A fill under white text. */
  solid: string;
  tint: string;
  edge: string;
  gradient: readonly [string, string];
};

function blend(colour: string, under: string, share: number): string {
  const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => Math.round(channel(colour, at) * share + channel(under, at) * (1 - share)));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function accentsOf(scheme: Scheme): Record<Hue, Accent> {
  const { card } = COLOURS[scheme];
  const accent = ([solid, bright, deep]: (typeof HUES)[Hue]): Accent => {
    const ink = scheme === 'light' ? solid : bright;
    return { ink, solid, tint: blend(ink, card, 0.09), edge: blend(ink, card, 0.3), gradient: [deep, solid] };
  };
  return Object.fromEntries(HUE_NAMES.map((hue) => [hue, accent(HUES[hue])])) as Record<Hue, Accent>;
}

export const ACCENTS: Record<Scheme, Record<Hue, Accent>> = { light: accentsOf('light'), dark: accentsOf('dark') };
