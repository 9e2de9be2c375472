import type { Ingredient } from '@lovage/content';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '@/hooks/use-settings';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { packOf, type Grocery } from '@/lib/pantry/grocery';
import {
  grocerySchema,
  toTypedGrocery,
  unitsBySystem,
  usualUnit,
  type TypedGrocery,
} from '@/lib/pantry/grocery-form';
import { ChoiceField } from '../forms/choice-field';
import { EditorScreen } from '../forms/editor-screen';
import { TextField } from '../forms/text-field';
import { NameMatch } from './name-match';

interface GroceryActions<Item> {
  add(grocery: Grocery): boolean;
  edit(item: Item, grocery: Grocery): boolean;
  remove(item: Item): boolean;
}

interface GroceryEditorProps<Item> extends PropsWithChildren {
  /** Undefined for a new one, which starts from the draft. */
  item: Item | undefined;
  draft?: Partial<TypedGrocery>;
  leastQuantity: number;
  actions: GroceryActions<Item>;
}

/** The form of a pantry item, and of a manual item on the shopping list. */
export function GroceryEditor<Item extends Grocery>({
  item,
  draft,
  leastQuantity,
  actions,
  children,
}: GroceryEditorProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { lang, units } = useSettings();
  const initial: TypedGrocery = item
    ? toTypedGrocery(item, lang)
    : {
        name: '',
        qty: '',
        unit: usualUnit(draft?.name ?? '', units, lang),
        ...draft,
      };
  const form = useValidatedForm(
    (rules) => grocerySchema(rules, lang, leastQuantity),
    initial,
  );
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const offeredUnits = [...new Set([...unitsBySystem[units], initial.unit])];

  /** Until there is a quantity, the unit follows the name. */
  function rename(text: string): void {
    form.setValue('name', text, {
      shouldDirty: true,
      shouldValidate: text !== '',
    });
    if (form.getValues('qty') === '')
      form.setValue('unit', usualUnit(text, units, lang));
  }

  function choose(ingredient: Ingredient): void {
    const pack = toTypedGrocery(packOf(ingredient, units, lang), lang);
    rename(pack.name);
    if (form.getValues('qty') === '')
      form.setValue('qty', pack.qty, { shouldValidate: true });
  }

  return (
    <EditorScreen
      title={t(item ? 'pantry.editItem' : 'pantry.addItem')}
      form={form}
      onSave={(grocery) =>
        item ? actions.edit(item, grocery) : actions.add(grocery)
      }
      onDelete={item && (() => actions.remove(item))}
    >
      <View className="gap-2">
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          autoFocus={initial.name === ''}
          onChangeText={rename}
        />
        <NameMatch name={name} onChoose={choose} />
      </View>
      <TextField
        control={control}
        name="qty"
        label={t('pantry.form.quantity')}
        inputMode="decimal"
        selectTextOnFocus
      />
      <ChoiceField
        control={control}
        name="unit"
        label={t('common.unit')}
        options={offeredUnits.map((value) => ({
          value,
          label: t(`amounts.units.${value}`),
        }))}
      />
      {children}
    </EditorScreen>
  );
}
