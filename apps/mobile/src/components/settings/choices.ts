import {
  languageFacts,
  languages,
  phases,
  type Language,
  type Phase,
} from '@lovage/content';
import type { TFunction } from 'i18next';
import { phaseName } from '@/i18n/phrases';
import { unitSystems, type UnitSystem } from '@/lib/settings/settings';
import type { ChoiceProps } from '../ui/option';

/** A question that both onboarding and Settings ask. */
type Choice<Value> = Pick<ChoiceProps<Value>, 'label' | 'options'>;

export function languageChoice(t: TFunction): Choice<Language> {
  return {
    label: t('settings.language'),
    options: languages.map((value) => ({
      value,
      label: languageFacts[value].name,
    })),
  };
}

export function phaseChoice(t: TFunction): Choice<Phase> {
  return {
    label: t('phases.label'),
    options: phases.map((value) => ({
      value,
      label: phaseName(t, value),
      description: t(`phases.${value}.summary`),
    })),
  };
}

export function unitsChoice(t: TFunction): Choice<UnitSystem> {
  return {
    label: t('settings.units.label'),
    options: unitSystems.map((value) => ({
      value,
      label: t(`settings.units.${value}`),
      description: t(`settings.units.${value}Example`),
    })),
  };
}
