import { createI18n } from '@/i18n/create-i18n';
import { blankSnapshot } from '@/i18n/widget-snapshot';
import { chooseLanguage } from '@/lib/locale/choose-language';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot';
import { nativeDevice } from '../device-native';

/** In the phone's language, since no settings exist when there is no snapshot. */
export function phoneBlankSnapshot(): WidgetSnapshot {
  const language = chooseLanguage(nativeDevice.languageTags());
  return blankSnapshot(createI18n(language).t);
}
