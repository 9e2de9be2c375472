import { nutrientKinds, type Nutrient } from '@lovage/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  useController,
  useFieldArray,
  type Control,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLanguage } from '@/i18n/use-language';
import type { SupplementValues } from '@/lib/routines/supplement';
import {
  blankNutrient,
  withScanned,
  type TypedSupplement,
} from '@/lib/routines/supplement-form';
import type { Photo } from '@/services/photos';
import { TextField } from '../forms/text-field';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { ChoiceSheet } from '../ui/choice-sheet';
import { IconButton } from '../ui/icon-button';
import { Section } from '../ui/section';
import { LabelScan } from './label-scan';

type SupplementControl = Control<TypedSupplement, unknown, SupplementValues>;

interface NutrientRowsProps {
  form: UseFormReturn<TypedSupplement, unknown, SupplementValues>;
  onPhoto(photo: Photo): void;
}

export function NutrientRows({ form, onPhoto }: NutrientRowsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: 'nutrients',
  });

  function addScanned(nutrients: Nutrient[], photo: Photo): void {
    replace(withScanned(form.getValues('nutrients'), nutrients, language));
    onPhoto(photo);
  }

  function openManualEntry(): void {
    if (form.getValues('nutrients').length === 0)
      append(blankNutrient, { shouldFocus: false });
  }

  return (
    <Section title={t('supplements.nutrients.title')}>
      <View className="gap-4 pt-2">
        <LabelScan onScanned={addScanned} onFailed={openManualEntry} />
        {fields.map(({ id }, index) => (
          <NutrientRow
            key={id}
            control={control}
            index={index}
            onRemove={() => remove(index)}
          />
        ))}
        <Button
          variant="quiet"
          icon={Plus}
          label={t('supplements.nutrients.add')}
          onPress={() => append(blankNutrient)}
        />
      </View>
    </Section>
  );
}

interface NutrientRowProps {
  control: SupplementControl;
  index: number;
  onRemove(): void;
}

function NutrientRow({
  control,
  index,
  onRemove,
}: NutrientRowProps): ReactNode {
  const { t } = useTranslation();
  const { field: kind } = useController({
    control,
    name: `nutrients.${index}.kind`,
  });
  const { fontScale } = useWindowDimensions();
  const row = index + 1;
  const rowName = t('supplements.nutrients.name', { row });

  return (
    <View className="gap-2 border-b border-divider pb-4">
      <View className="flex-row items-end gap-1">
        <View className="flex-1">
          <TextField
            control={control}
            name={`nutrients.${index}.name`}
            label={rowName}
          />
        </View>
        <IconButton
          icon={X}
          label={t('supplements.nutrients.remove', { row })}
          onPress={onRemove}
        />
      </View>
      <View className="flex-row flex-wrap items-end gap-2">
        <View className="flex-1" style={{ minWidth: 80 * fontScale }}>
          <TextField
            control={control}
            name={`nutrients.${index}.amount`}
            label={t('supplements.nutrients.amount')}
            aria-label={`${rowName}, ${t('supplements.nutrients.amount')}`}
            inputMode="decimal"
          />
        </View>
        <View className="flex-1" style={{ minWidth: 64 * fontScale }}>
          <TextField
            control={control}
            name={`nutrients.${index}.unit`}
            label={t('common.unit')}
            aria-label={`${rowName}, ${t('common.unit')}`}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
        <ChoiceSheet
          label={t('supplements.nutrients.kind')}
          options={nutrientKinds.map((value) => ({
            value,
            label: t(`supplements.nutrients.kinds.${value}`),
          }))}
          value={kind.value}
          onChange={kind.onChange}
          renderOpener={(label, open) => (
            <Chip
              label={label}
              spokenLabel={`${rowName}, ${label}`}
              icon={ChevronDown}
              onPress={open}
            />
          )}
        />
      </View>
    </View>
  );
}
