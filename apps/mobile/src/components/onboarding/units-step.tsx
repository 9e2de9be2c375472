import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFinishOnboarding, useOnboarding } from '@/hooks/use-onboarding';
import { unitsChoice } from '../settings/choices';
import { ChoiceList } from '../ui/choice-list';
import { Text } from '../ui/text';
import { OnboardingStep } from './onboarding-step';

export function UnitsStep(): ReactNode {
  const { t } = useTranslation();
  const { lang, phase, units, disclaimerAcceptedAt, answer } = useOnboarding();
  const finish = useFinishOnboarding();
  if (!disclaimerAcceptedAt) return <Redirect href="/before-you-start" />;

  return (
    <OnboardingStep
      step={4}
      title={t('onboarding.units.title')}
      action={t('onboarding.finish')}
      onAction={() => finish({ lang, phase, units, disclaimerAcceptedAt })}
    >
      <Text>{t('onboarding.units.intro')}</Text>
      <ChoiceList
        {...unitsChoice(t)}
        value={units}
        onChange={(units) => answer({ units })}
      />
    </OnboardingStep>
  );
}
