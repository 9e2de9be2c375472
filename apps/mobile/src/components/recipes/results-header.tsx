import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useBestPurchase } from '@/hooks/recipes/use-found-recipes';
import { useShoppingActions } from '@/hooks/shopping/use-shopping';
import { useLanguage } from '@/i18n/use-language';
import { recipeOrders } from '@/lib/recipes/find-recipes';
import { ingredientName } from '@/lib/recipes/recipe-facts';
import { Banner } from '../ui/banner';
import { ChoiceSheet } from '../ui/choice-sheet';
import { Icon } from '../ui/icon';
import { LiveText } from '../ui/live-text';
import { Text } from '../ui/text';
import type { FilterProps } from './filter-chips';

export function ResultsHeader({
  count,
  ...filterProps
}: FilterProps & { count: number }): ReactNode {
  const { t } = useTranslation();
  const { byPantry } = filterProps.filters;

  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <LiveText role="status" variant="small" tone="muted">
          {t('recipes.count', { count })}
        </LiveText>
        {byPantry ? (
          <Text variant="small" tone="muted">
            {t('recipes.order.best')}
          </Text>
        ) : (
          <OrderChoice {...filterProps} />
        )}
      </View>
      {byPantry && <BestPurchase />}
    </View>
  );
}

function OrderChoice({ filters, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const label = t('recipes.order.label');
  const options = recipeOrders.map((value) => ({
    value,
    // With nothing to match, the best order is by title.
    label: t(
      `recipes.order.${value === 'best' && filters.query === '' ? 'title' : value}`,
    ),
  }));

  return (
    <ChoiceSheet
      label={label}
      options={options}
      value={filters.order}
      onChange={(order) => onChange({ order })}
      renderOpener={(chosenLabel, open) => (
        <Pressable
          role="button"
          aria-label={`${label}, ${chosenLabel}`}
          onPress={open}
          className="min-h-11 flex-row items-center gap-1 active:opacity-60"
        >
          <Text variant="label">{chosenLabel}</Text>
          <Icon icon={ArrowUpDown} size={16} />
        </Pressable>
      )}
    />
  );
}

function BestPurchase(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const purchase = useBestPurchase();
  const { addMissing } = useShoppingActions();
  if (!purchase) return null;

  const { canonicalKey, recipeCount, recipeId, size } = purchase;
  return (
    <Banner
      message={t('recipes.purchase.message', {
        count: recipeCount,
        name: ingredientName(canonicalKey, language),
      })}
      action={t('recipes.purchase.action')}
      onPress={() => addMissing(recipeId, new Map([[canonicalKey, size]]))}
    />
  );
}
