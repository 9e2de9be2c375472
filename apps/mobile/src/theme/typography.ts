import type { Language } from '@lovage/content';
import type { TextStyle } from 'react-native';

const scale = {
  display: { size: 42, line: 50, weight: 700, tracking: -1 },
  title: { size: 32, line: 38, weight: 700, tracking: -0.8 },
  heading: { size: 22, line: 28, weight: 700, tracking: -0.4 },
  lead: { size: 22, line: 32, weight: 600, tracking: -0.2 },
  strong: { size: 16, line: 22, weight: 600, tracking: 0 },
  body: { size: 16, line: 23, weight: 400, tracking: 0 },
  label: { size: 14, line: 19, weight: 600, tracking: 0 },
  small: { size: 14, line: 19, weight: 400, tracking: 0 },
  badge: { size: 12, line: 16, weight: 600, tracking: 0 },
  caption: { size: 12, line: 16, weight: 400, tracking: 0 },
} as const;

export type TextVariant = keyof typeof scale;

/** Inter lacks these scripts, and Thai marks stack above and below the line. */
const systemFontLineHeights: Partial<Record<Language, number>> = {
  ja: 1.45,
  th: 1.6,
};

export function textStyle(variant: TextVariant, language: Language): TextStyle {
  const { size, line, weight, tracking } = scale[variant];
  const systemLineHeight = systemFontLineHeights[language];

  return systemLineHeight
    ? {
        fontSize: size,
        lineHeight: Math.round(size * systemLineHeight),
        fontWeight: weight,
      }
    : {
        fontSize: size,
        lineHeight: line,
        fontFamily: `Inter${weight}`,
        letterSpacing: tracking,
      };
}

/** Large type grows less with the phone's text size, as the system's own does. */
export function largestTextScale(variant: TextVariant): number {
  return scale[variant].size > 16 ? 1.4 : 2;
}
