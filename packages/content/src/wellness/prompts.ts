import type { Localized } from '../languages';
import { collectText } from './collect-text';
import { locales } from './locales';

function collectPrompts(
  kind: 'gratitudePrompts' | 'reflectionPrompts',
): Localized<string>[] {
  return Object.keys(locales.en[kind]).map((id) =>
    collectText(locales, (strings) => strings[kind]?.[id]),
  );
}

export const gratitudePrompts = collectPrompts('gratitudePrompts');
export const reflectionPrompts = collectPrompts('reflectionPrompts');
