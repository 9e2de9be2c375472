import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NamedAmount } from '@/lib/amounts/amount-text';
import type { Availability } from '@/lib/pantry/stock';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface IngredientRowProps extends NamedAmount {
  added?: string | null;
  note?: string | undefined;
  availability?: Availability | undefined;
}

export const IngredientRow = memo(function IngredientRow({
  amount,
  name,
  phrase,
  added,
  note,
  availability,
}: IngredientRowProps): ReactNode {
  const { t } = useTranslation();
  const spoken = [
    phrase,
    added && t('recipe.boost.includes', { amount: added }),
    note,
    availability && t(`recipe.availability.${availability}`),
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      className="min-h-11 flex-row items-center gap-2 border-b border-divider py-2"
    >
      <Text variant="strong" className="min-w-20 max-w-[40%]">
        {amount}
      </Text>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text className="shrink grow">{name}</Text>
          {added && (
            <Badge
              variant="gain"
              label={t('recipe.boost.added', { amount: added })}
            />
          )}
          {availability === 'enough' && (
            <Icon icon={Check} size={18} color="positive" />
          )}
          {availability === 'low' && (
            <Badge variant="caution" label={t('recipe.availability.low')} />
          )}
          {availability === 'missing' && (
            <Badge label={t('recipe.availability.missing')} />
          )}
        </View>
        {note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
});
