import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnboarding } from '@/hooks/use-onboarding';
import { NoticeLine } from '../notice/notice-line';
import { phaseChoice } from '../settings/choices';
import { ChoiceList } from '../ui/choice-list';
import { Text } from '../ui/text';
import { OnboardingStep } from './onboarding-step';

export function PhaseStep(): ReactNode {
  const { t } = useTranslation();
  const { phase, disclaimerAcceptedAt, answer } = useOnboarding();
  if (!disclaimerAcceptedAt) return <Redirect href="/before-you-start" />;

  return (
    <OnboardingStep
      step={3}
      title={t('onboarding.phase.title')}
      action={t('common.continue')}
      onAction={() => router.navigate('/choose-units')}
    >
      <Text>{t('onboarding.phase.intro')}</Text>
      <ChoiceList
        {...phaseChoice(t)}
        value={phase}
        onChange={(phase) => answer({ phase })}
      />
      <NoticeLine onPress={router.back} />
    </OnboardingStep>
  );
}
