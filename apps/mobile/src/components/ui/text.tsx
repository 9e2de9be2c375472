import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useLanguage } from '@/i18n/use-language';
import {
  largestTextScale,
  textStyle,
  type TextVariant,
} from '@/theme/typography';

export type Tone = 'ink' | 'muted' | 'positive' | 'error' | 'canvas';

const toneClasses: Record<Tone, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  positive: 'text-positive',
  error: 'text-error',
  canvas: 'text-canvas',
};

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  tone?: Tone;
  /** Digits of equal width, so that a running timer doesn't jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  isTabular = false,
  className = '',
  ...props
}: TextProps): ReactNode {
  const style = textStyle(variant, useLanguage());

  return (
    <NativeText
      className={`${toneClasses[tone]} ${className}`}
      style={isTabular ? { ...style, fontVariant: ['tabular-nums'] } : style}
      maxFontSizeMultiplier={largestTextScale(variant)}
      {...props}
    />
  );
}
