import type { Recipe } from '@lovage/content';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listText } from '@/i18n/phrases';
import { allergensOf } from '@/lib/recipes/recipe-facts';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

export const AllergensSection = memo(function AllergensSection({
  recipe,
}: {
  recipe: Recipe;
}): ReactNode {
  const { t } = useTranslation();
  const names = allergensOf(recipe).map((allergen) =>
    t(`recipe.allergens.names.${allergen}`),
  );

  return (
    <Section title={t('recipe.allergens.title')}>
      <Text variant="small" tone="muted">
        {names.length > 0
          ? t('recipe.allergens.contains', { names: listText(t, names) })
          : t('recipe.allergens.none')}
      </Text>
    </Section>
  );
});
