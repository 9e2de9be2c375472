import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '@/hooks/use-settings';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Grocery } from '@/lib/pantry/grocery';
import {
  grocerySchema,
  toTypedGrocery,
  unitsBySystem,
  usualAmount,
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
        ...usualAmount(draft?.name ?? '', units, lang),
        ...draft,
      };
  const form = useValidatedForm(
    (rules) => grocerySchema(rules, lang, leastQuantity),
    initial,
  );
  const { control } = form;
  const [name, unit] = useWatch({ control, name: ['name', 'unit'] });
  const offeredUnits = [...new Set([...unitsBySystem[units], initial.unit])];

  /** A new item's amount follows its name, until the user sets another. */
  function rename(text: string): void {
    const before = usualAmount(name, units, lang);
    const isAmountSet =
      item ||
      draft?.qty ||
      form.getValues('qty') !== before.qty ||
      unit !== before.unit;
    form.setValue('name', text, {
      shouldDirty: true,
      shouldValidate: text !== '',
    });
    if (isAmountSet) return;

    const usual = usualAmount(text, units, lang);
    form.setValue('qty', usual.qty);
    form.setValue('unit', usual.unit);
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
        <NameMatch name={name} onChoose={rename} />
      </View>
      <TextField
        control={control}
        name="qty"
        label={`${t('pantry.form.quantity')} (${t(`amounts.units.${unit}`)})`}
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
