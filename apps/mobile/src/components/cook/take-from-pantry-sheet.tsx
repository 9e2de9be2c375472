import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAmountStyle } from '@/hooks/use-amount-style';
import type { Deduction } from '@/lib/pantry/deduct';
import { heldText } from '@/lib/pantry/grocery-text';
import { IngredientRow } from '../recipe/ingredient-row';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

interface TakeFromPantrySheetProps {
  deductions: Deduction[];
  onTake(): void;
  onSkip(): void;
  onClose(): void;
}

export function TakeFromPantrySheet({
  deductions,
  onTake,
  onSkip,
  onClose,
}: TakeFromPantrySheetProps): ReactNode {
  const { t } = useTranslation();
  const style = useAmountStyle();

  return (
    <Sheet title={t('cook.take.title')} onClose={onClose}>
      <View>
        {deductions.map(({ item, qty }) => (
          <IngredientRow key={item.id} {...heldText({ ...item, qty }, style)} />
        ))}
      </View>
      <View className="gap-2">
        <Button label={t('cook.take.confirm')} onPress={onTake} />
        <Button variant="quiet" label={t('cook.take.skip')} onPress={onSkip} />
      </View>
    </Sheet>
  );
}
