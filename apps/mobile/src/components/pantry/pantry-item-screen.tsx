import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEditedPantryItem,
  usePantryActions,
} from '@/hooks/pantry/use-pantry';
import { ingredientOf } from '@/lib/pantry/grocery';
import { readDraft } from '@/lib/pantry/grocery-form';
import { GoneScreen } from '../ui/gone-screen';
import { Row } from '../ui/row';
import { Text } from '../ui/text';
import { GroceryEditor } from './grocery-editor';

export function PantryItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { barcode, ...draft } = readDraft(useLocalSearchParams());
  const item = useEditedPantryItem();
  const actions = usePantryActions();
  if (item === 'gone') return <GoneScreen />;

  return (
    <GroceryEditor
      item={item}
      draft={draft}
      leastQuantity={0}
      actions={{
        ...actions,
        add: (grocery) => actions.add({ ...grocery, barcode }),
      }}
    >
      {item && ingredientOf(item) && (
        <Row
          title={t('pantry.recipesWith')}
          onPress={() => router.navigate(`/ingredient/${item.canonicalKey}`)}
        />
      )}
      {barcode && (
        <Text variant="caption" tone="muted">
          {t('scan.barcode.credit')}
        </Text>
      )}
    </GroceryEditor>
  );
}
