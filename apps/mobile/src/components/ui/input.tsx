import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useLanguage } from '@/i18n/use-language';
import { largestTextScale, textStyle } from '@/theme/typography';
import { usePalette } from '@/theme/use-palette';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput>;
}

/** A bare text box. In a form, use TextField, which shows the label and the error. */
export function Input({
  label,
  className = '',
  ...props
}: InputProps): ReactNode {
  const palette = usePalette();
  // A line height would push the text of a one-line box off center on iOS.
  const { fontFamily, fontSize } = textStyle('body', useLanguage());

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.muted}
      cursorColor={palette.ink}
      maxFontSizeMultiplier={largestTextScale('body')}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`rounded-control bg-fill px-4 py-3 text-ink ${props.multiline ? 'min-h-28' : 'min-h-12'} ${className}`}
      style={{ fontFamily, fontSize }}
      {...props}
    />
  );
}
