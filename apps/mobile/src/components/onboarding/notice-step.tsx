import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnboarding } from '@/hooks/use-onboarding';
import { NoticeText } from '../notice/notice-text';
import { OnboardingStep } from './onboarding-step';

export function NoticeStep(): ReactNode {
  const { t } = useTranslation();
  const { answer } = useOnboarding();

  function accept(): void {
    answer({ disclaimerAcceptedAt: new Date().toISOString() });
    router.navigate('/choose-phase');
  }

  return (
    <OnboardingStep
      step={2}
      title={t('onboarding.notice.title')}
      action={t('notice.accept')}
      onAction={accept}
    >
      <NoticeText />
    </OnboardingStep>
  );
}
