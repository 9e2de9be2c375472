import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnboarding } from '@/hooks/use-onboarding';
import appIcon from '../../../assets/icon.png';
import { languageChoice } from '../settings/choices';
import { ChoiceList } from '../ui/choice-list';
import { Text } from '../ui/text';
import { OnboardingStep } from './onboarding-step';

export function LanguageStep(): ReactNode {
  const { t } = useTranslation();
  const { lang, answer } = useOnboarding();

  return (
    <OnboardingStep
      step={1}
      picture={
        <Image
          source={appIcon}
          accessibilityLabel=""
          style={{ width: 64, height: 64, borderRadius: 14 }}
        />
      }
      title={t('onboarding.language.title')}
      action={t('common.continue')}
      onAction={() => router.navigate('/before-you-start')}
    >
      <Text>{t('onboarding.language.intro')}</Text>
      <ChoiceList
        {...languageChoice(t)}
        value={lang}
        onChange={(lang) => answer({ lang })}
      />
    </OnboardingStep>
  );
}
