import { getIngredient, localize } from '@lovage/content';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStock } from '@/hooks/pantry/use-pantry';
import { useShoppingActions } from '@/hooks/shopping/use-shopping';
import { useLanguage } from '@/i18n/use-language';
import {
  availabilityOf,
  shortfallOf,
  type Availability,
  type Needs,
} from '@/lib/pantry/stock';
import type { IngredientLine } from '@/lib/recipes/ingredient-lines';
import { Button } from '../ui/button';
import { Section } from '../ui/section';
import { IngredientRow } from './ingredient-row';

interface IngredientsSectionProps {
  recipeId: string;
  lines: IngredientLine[];
  needs: Needs;
  /** A planned meal reaches the shopping list through the plan, so it isn't offered twice. */
  isPlanned: boolean;
}

export function IngredientsSection({
  recipeId,
  lines,
  needs,
  isPlanned,
}: IngredientsSectionProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const stock = useStock();
  const { addMissing } = useShoppingActions();
  const shortfall = shortfallOf(needs, stock);

  // Someone who keeps no pantry isn't told that everything is missing.
  function availability(canonicalKey: string): Availability | undefined {
    const needed = needs.get(canonicalKey);
    return needed && stock.size > 0
      ? availabilityOf(canonicalKey, needed, stock)
      : undefined;
  }

  return (
    <Section title={t('recipe.ingredients')}>
      {lines.map((line) => (
        <IngredientRow
          key={line.id}
          {...line}
          note={localize(getIngredient(line.canonicalKey).text, language).note}
          availability={availability(line.canonicalKey)}
        />
      ))}
      {shortfall.size > 0 && !isPlanned && (
        <Button
          variant="quiet"
          size="small"
          icon={ShoppingBasket}
          label={t('recipe.addMissing')}
          className="mt-3"
          onPress={() => addMissing(recipeId, shortfall)}
        />
      )}
    </Section>
  );
}
