import type { PhraseTable } from './phrase-table';
import { cs } from './phrases/cs';
import { de } from './phrases/de';
import { el } from './phrases/el';
import { en } from './phrases/en';
import { es } from './phrases/es';
import { fr } from './phrases/fr';
import { hu } from './phrases/hu';
import { it } from './phrases/it';
import { ja } from './phrases/ja';
import { nl } from './phrases/nl';
import { pl } from './phrases/pl';
import { pt } from './phrases/pt';
import { ro } from './phrases/ro';
import { sv } from './phrases/sv';
import { th } from './phrases/th';
import { tr } from './phrases/tr';
import { uk } from './phrases/uk';
import { vi } from './phrases/vi';

export const phraseTables = {
  cs,
  de,
  el,
  en,
  es,
  fr,
  hu,
  it,
  ja,
  nl,
  pl,
  pt,
  ro,
  sv,
  th,
  tr,
  uk,
  vi,
} satisfies Record<string, PhraseTable>;
