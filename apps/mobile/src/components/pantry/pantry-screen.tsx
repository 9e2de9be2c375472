import { router } from 'expo-router';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePantry, usePantryActions } from '@/hooks/pantry/use-pantry';
import { useQuickAdd } from '@/hooks/pantry/use-quick-add';
import { useAmountStyle } from '@/hooks/use-amount-style';
import { stockText } from '@/i18n/kitchen-phrases';
import { groceryName, type PantryItem } from '@/lib/pantry/grocery';
import { Button } from '../ui/button';
import { ButtonPair } from '../ui/button-pair';
import { EmptyState } from '../ui/empty-state';
import { Row } from '../ui/row';
import { Screen } from '../ui/screen';
import { SearchBox } from '../ui/search-box';
import { AisleList } from './aisle-list';
import { QuickAddList } from './quick-add-list';

export function PantryScreen(): ReactNode {
  const { t } = useTranslation();
  const pantry = usePantry();
  const { addBasics } = usePantryActions();
  const { typed, offers, type, accept, openForm, submit } = useQuickAdd();
  const isTyping = typed.trim() !== '';

  return (
    <Screen
      title={t('pantry.title')}
      footer={
        !isTyping && (
          <ButtonPair>
            <Button
              variant="quiet"
              label={t('scan.barcode.action')}
              onPress={() => router.navigate('/pantry/scan')}
            />
            <Button label={t('pantry.addItem')} onPress={openForm} />
          </ButtonPair>
        )
      }
    >
      <SearchBox
        label={t('pantry.quickAdd')}
        value={typed}
        enterKeyHint="done"
        submitBehavior={isTyping ? 'submit' : 'blurAndSubmit'}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      {isTyping ? (
        <QuickAddList offers={offers} onAdd={accept} onOpenForm={openForm} />
      ) : (
        <AisleList
          items={pantry}
          renderItem={(item) => <PantryRow item={item} />}
          whenEmpty={
            <EmptyState
              icon={Refrigerator}
              title={t('pantry.empty.title')}
              message={t('pantry.empty.message')}
            >
              <Button
                variant="quiet"
                size="small"
                label={t('pantry.empty.basics')}
                onPress={addBasics}
              />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}

function PantryRow({ item }: { item: PantryItem }): ReactNode {
  const { t } = useTranslation();
  const style = useAmountStyle();

  return (
    <Row
      title={groceryName(item, style.language)}
      value={stockText(t, item, style)}
      onPress={() => router.navigate(`/pantry/${item.id}`)}
    />
  );
}
