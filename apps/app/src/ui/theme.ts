import { createContext, useContext } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

const light = {
  background: '#FAF7F2',
  card: '#FFFFFF',
  /** Behind badges, segments and pressed rows. */
  fill: '#EFEAE1',
  hairline: '#E6E0D5',
  /** Around fields and switches, which need a contrast of 3. */
  outline: '#8B8D94',
  text: '#17181C',
  muted: '#62656E',
  /** On the way, and the main action. */
  accent: '#B4400F',
  accentTint: '#F9E8DB',
  arrived: '#17703F',
  arrivedTint: '#E0F0E5',
  warning: '#7A5200',
  warningTint: '#FBEFCF',
  /** For errors and for what cannot be undone. Never for a person. */
  danger: '#B0173F',
  dangerTint: '#FCE7EB',
  /** Text on a ground of `accent`, `arrived` or `text`. */
  inverse: '#FFFFFF',
  scrim: 'rgba(23, 24, 28, 0.45)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#101218',
  card: '#1B1E27',
  fill: '#292D39',
  hairline: '#2C303C',
  outline: '#737887',
  text: '#F4F1EA',
  muted: '#9DA1AD',
  accent: '#FF9A62',
  accentTint: '#2E2019',
  arrived: '#5FD394',
  arrivedTint: '#15291F',
  warning: '#F2C661',
  warningTint: '#2C2513',
  danger: '#FF8FA3',
  dangerTint: '#331A21',
  inverse: '#101218',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const radius = {
  badge: 8,
  control: 12,
  button: 16,
  card: 20,
  sheet: 28,
  round: 999,
} as const;
export const size = { target: 48, button: 54, column: 520 } as const;

const onWeb = Platform.OS === 'web';

/** Phones scale points by the person's text size. A browser scales only rems. */
function scalable(points: number): number {
  return onWeb ? (`${points / 16}rem` as unknown as number) : points;
}

function face(
  points: number,
  line: number,
  weight: TextStyle['fontWeight'],
  tracking = 0,
): TextStyle {
  return {
    fontFamily: onWeb ? '"Inter Variable", system-ui, sans-serif' : undefined,
    fontSize: scalable(points),
    lineHeight: scalable(line),
    fontWeight: weight,
    letterSpacing: points * tracking,
  };
}

/** The largest type grows less than the rest, or a time would no longer fit on its line. */
function poster(points: number, line: number, tracking: number, widest: string): TextStyle {
  const style = face(points, line, '700', tracking);
  if (!onWeb) return style;
  const capped = {
    fontSize: `min(${style.fontSize}, ${widest})`,
    lineHeight: `${line / points}em`,
  };
  return { ...style, ...(capped as unknown as TextStyle) };
}

export const typography = {
  /** The one answer of a screen: "~19:42". */
  display: poster(60, 66, -0.04, 'min(16vw, 84px)'),
  /** A meetup's code. */
  code: {
    ...poster(48, 58, 0.12, 'min(13vw, 68px)'),
    fontFamily: Platform.select({
      ios: 'Menlo',
      android: 'monospace',
      default: 'ui-monospace, "SF Mono", Menlo, Consolas, "DejaVu Sans Mono", monospace',
    }),
  },
  hero: poster(32, 38, -0.03, '13vw'),
  title: poster(26, 32, -0.025, '12vw'),
  heading: face(19, 25, '700', -0.015),
  strong: face(17, 23, '600', -0.01),
  body: face(17, 24, '400', -0.01),
  label: face(15, 20, '600', -0.005),
  caption: face(15, 21, '400', -0.005),
  small: face(13, 18, '400'),
  badge: face(12, 16, '600'),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Declares styles that depend on the palette, and returns the hook that picks the current set. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = useScheme();
    sheets[scheme] ??= StyleSheet.create(define(palettes[scheme]));
    return sheets[scheme];
  };
}
