import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEditedPantryItem,
  usePantryActions,
} from '@/hooks/pantry/use-pantry';
import { ingredientOf } from '@/lib/pantry/grocery';
import { GoneScreen } from '../ui/gone-screen';
import { Row } from '../ui/row';
import { GroceryEditor } from './grocery-editor';

export function PantryItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { name = '' } = useLocalSearchParams();
  const item = useEditedPantryItem();
  const actions = usePantryActions();
  if (item === 'gone') return <GoneScreen />;

  return (
    <GroceryEditor
      item={item}
      draft={{ name: String(name) }}
      leastQuantity={0}
      actions={actions}
    >
      {item && ingredientOf(item) && (
        <Row
          title={t('pantry.recipesWith')}
          onPress={() => router.navigate(`/ingredient/${item.canonicalKey}`)}
        />
      )}
    </GroceryEditor>
  );
}
