import type { Ingredient } from '@lovage/content';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAmountStyle } from '@/hooks/use-amount-style';
import { stockText } from '@/i18n/kitchen-phrases';
import { packOf } from '@/lib/pantry/grocery';
import { Icon } from '../ui/icon';
import { Row, rowClasses, RowText } from '../ui/row';
import { ScrollBody } from '../ui/scroll-body';
import { Text } from '../ui/text';

interface QuickAddListProps {
  suggestions: Ingredient[];
  onAdd(ingredient: Ingredient): void;
  onOpenForm(): void;
}

/** Suggestions for what is being typed. One tap stocks a usual pack. */
export function QuickAddList({
  suggestions,
  onAdd,
  onOpenForm,
}: QuickAddListProps): ReactNode {
  const { t } = useTranslation();
  const style = useAmountStyle();

  return (
    <ScrollBody>
      <View className="pt-2">
        {suggestions.map((ingredient) => {
          const pack = packOf(ingredient, style.system, style.language);
          const amount = stockText(t, pack, style);
          return (
            <Pressable
              key={ingredient.canonicalKey}
              role="button"
              aria-label={t('pantry.addPack', { name: pack.name, amount })}
              onPress={() => onAdd(ingredient)}
              className={`${rowClasses} active:opacity-60`}
            >
              <RowText title={pack.name} />
              <Text variant="small" tone="muted">
                {amount}
              </Text>
              <Icon icon={Plus} size={18} />
            </Pressable>
          );
        })}
        <Row title={t('pantry.otherAmount')} onPress={onOpenForm} />
      </View>
    </ScrollBody>
  );
}
