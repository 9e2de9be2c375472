import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unitWords } from '@/i18n/kitchen-phrases';
import { toTypedNumber } from '@/lib/locale/typed-number';
import type { Grocery } from '@/lib/pantry/grocery';
import { linkedKey } from '@/lib/pantry/link-ingredient';
import { suggestIngredients } from '@/lib/pantry/suggest-ingredients';
import { groceryOfLine, readTypedLine } from '@/lib/pantry/typed-line';
import { useSettings } from '../use-settings';
import { usePantryActions } from './use-pantry';

interface QuickAdd {
  typed: string;
  offers: Grocery[];
  type(text: string): void;
  accept(offer: Grocery): void;
  openForm(): void;
  /** Adds an exact name, and opens the form for anything else. */
  submit(): void;
}

export function useQuickAdd(): QuickAdd {
  const { t } = useTranslation();
  const { lang, units } = useSettings();
  const { add } = usePantryActions();
  const [typed, type] = useState('');

  const line = readTypedLine(typed, lang, unitWords(t));
  const offers = suggestIngredients(line.name, lang).flatMap(
    (ingredient) => groceryOfLine(line, ingredient, units, lang) ?? [],
  );

  function accept(offer: Grocery): void {
    if (add(offer)) type('');
  }

  function openForm(): void {
    const { name, qty, unit = 'piece' } = line;
    router.navigate({
      pathname: '/pantry/new',
      params:
        qty === undefined
          ? { name }
          : { name, qty: toTypedNumber(qty, lang), unit },
    });
    type('');
  }

  function submit(): void {
    const exact = offers.find(
      ({ canonicalKey }) => canonicalKey === linkedKey(line.name, lang),
    );
    if (exact) accept(exact);
    else if (line.name.trim() !== '') openForm();
  }

  return { typed, offers, type, accept, openForm, submit };
}
