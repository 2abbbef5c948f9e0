const lightColors = {
  page: '#f6d09f',
  card: '#fff8ef',
  well: '#f9e6d2',
  text: '#65372e',
  muted: '#84452b',
  accentFill: '#ac513e',
  onAccent: '#ffffff',
  accent: '#943f2e',
  outline: '#946a3e',
  separator: '#ecd7bd',
  danger: '#a81616',
  good: '#256319',
  caution: '#993613',
  scrim: 'rgba(31, 21, 18, 0.55)',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  page: '#1f1512',
  card: '#2e201b',
  well: '#3b2a23',
  text: '#f8e9dc',
  muted: '#d3b5a0',
  accentFill: '#f49e74',
  onAccent: '#1f1512',
  accent: '#f49e74',
  outline: '#a27649',
  separator: '#4a362d',
  danger: '#ff9c94',
  good: '#add666',
  caution: '#f7d46b',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const TEXT_TONES = ['text', 'muted', 'accent', 'danger', 'good', 'caution'] as const;
export type Tone = (typeof TEXT_TONES)[number] | 'onAccent';
export type TagTone = 'pending' | 'underWay' | 'finished' | 'failed' | 'neutral';
export type Scheme = 'light' | 'dark';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  tags: Record<TagTone, { text: string; fill: string }>;
  shadows: { soft: string; strong: string };
}

export const themes: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    tags: {
      pending: { text: '#8a4b10', fill: '#ffeed9' },
      underWay: { text: '#2f5aa3', fill: '#e7eef7' },
      finished: { text: '#2a6b3a', fill: '#dff3e3' },
      failed: { text: '#8b2e36', fill: '#f8d7da' },
      neutral: { text: lightColors.text, fill: lightColors.well },
    },
    shadows: {
      soft: '0 4px 12px rgba(62, 39, 35, 0.08)',
      strong: '0 8px 24px rgba(62, 39, 35, 0.22)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    tags: {
      pending: { text: '#f7d46b', fill: '#4a3514' },
      underWay: { text: '#b3cdf7', fill: '#22334f' },
      finished: { text: '#b5e3a1', fill: '#223d25' },
      failed: { text: '#ffb4ad', fill: '#522326' },
      neutral: { text: darkColors.text, fill: darkColors.well },
    },
    shadows: { soft: '0 4px 12px rgba(0, 0, 0, 0.2)', strong: '0 8px 24px rgba(0, 0, 0, 0.5)' },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = { tag: 8, input: 16, card: 24, pill: 999 } as const;
export const sizes = { touch: 44, control: 48, tabBar: 64, readable: 640, wide: 1120 } as const;

export type Weight = 'regular' | 'bold' | 'heavy';

export const typeScale = {
  display: { fontSize: 28, lineHeight: 36, weight: 'heavy' },
  title: { fontSize: 22, lineHeight: 29, weight: 'heavy' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'heavy' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight }>;
