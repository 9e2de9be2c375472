import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAmountStyle } from '@/hooks/use-amount-style';
import { stockText } from '@/i18n/kitchen-phrases';
import type { Grocery } from '@/lib/pantry/grocery';
import { Icon } from '../ui/icon';
import { Row, rowClasses, RowText } from '../ui/row';
import { ScrollBody } from '../ui/scroll-body';
import { Text } from '../ui/text';

interface QuickAddListProps {
  offers: Grocery[];
  onAdd(offer: Grocery): void;
  onOpenForm(): void;
}

/** Suggestions for what is being typed. One tap stocks the amount shown. */
export function QuickAddList({
  offers,
  onAdd,
  onOpenForm,
}: QuickAddListProps): ReactNode {
  const { t } = useTranslation();
  const style = useAmountStyle();

  return (
    <ScrollBody>
      <View className="pt-2">
        {offers.map((offer) => {
          const amount = stockText(t, offer, style);
          return (
            <Pressable
              key={offer.canonicalKey}
              role="button"
              aria-label={t('pantry.addPack', { name: offer.name, amount })}
              onPress={() => onAdd(offer)}
              className={`${rowClasses} active:opacity-60`}
            >
              <RowText title={offer.name} />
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
