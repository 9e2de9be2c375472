import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '@/i18n/use-language';
import { countedName } from '@/lib/amounts/grammar';
import { shelfName } from '@/lib/pantry/grocery';
import { ingredientsNamed } from '@/lib/pantry/link-ingredient';
import { suggestIngredients } from '@/lib/pantry/suggest-ingredients';
import { Chip } from '../ui/chip';
import { LiveText } from '../ui/live-text';

interface NameMatchProps {
  name: string;
  onChoose(name: string): void;
}

/** Says which ingredient a typed name stands for, or offers the ones it might. */
export function NameMatch({ name, onChoose }: NameMatchProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (name.trim() === '') return null;

  const named = ingredientsNamed(name, language);
  const [linked, another] = named;
  if (linked && !another) {
    return (
      <LiveText role="alert" variant="small" tone="positive">
        {/* The counted name shows what one piece is: garlic goes by the clove. */}
        {t('pantry.form.linked', { name: countedName(linked, 1, language) })}
      </LiveText>
    );
  }

  const options = another ? named : suggestIngredients(name, language);
  const guess = options.length > 0 ? 'near' : 'unknown';
  return (
    <View className="gap-2">
      <LiveText role="alert" variant="small" tone="muted">
        {t(`pantry.form.${another ? 'which' : guess}`)}
      </LiveText>
      <View className="flex-row flex-wrap gap-2">
        {options.map((ingredient) => (
          <Chip
            key={ingredient.canonicalKey}
            label={shelfName(ingredient, language)}
            onPress={() => onChoose(shelfName(ingredient, language))}
          />
        ))}
      </View>
    </View>
  );
}
