import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { ScreenFrame } from '../ui/screen-frame';
import { ScrollBody } from '../ui/scroll-body';
import { StepHeader } from '../ui/step-header';
import { Text } from '../ui/text';

interface OnboardingStepProps extends PropsWithChildren {
  step: 1 | 2 | 3 | 4;
  title: string;
  picture?: ReactNode;
  action: string;
  onAction(): void;
}

export function OnboardingStep({
  step,
  title,
  picture,
  action,
  onAction,
  children,
}: OnboardingStepProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScreenFrame
      header={
        <StepHeader step={step} total={4}>
          {step > 1 && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={router.back}
            />
          )}
        </StepHeader>
      }
      footer={<Button label={action} onPress={onAction} />}
    >
      <ScrollBody>
        {picture}
        <Text role="heading" variant="title">
          {title}
        </Text>
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}
