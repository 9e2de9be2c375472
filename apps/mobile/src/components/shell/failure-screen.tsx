import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { LanguageProvider } from '@/i18n/language-provider';
import { chooseLanguage } from '@/lib/locale/choose-language';
import { ThemeScope } from '@/theme/theme-scope';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

interface FailureProps {
  failure: 'storageFailed' | 'crashed';
  onRetry(): void;
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return <FailureScreen failure="crashed" onRetry={retry} />;
}

/** Speaks the phone's language, since the stored settings may be out of reach. */
export function FailureScreen(props: FailureProps): ReactNode {
  const { device } = useServices();

  return (
    <LanguageProvider language={chooseLanguage(device.languageTags())}>
      <ThemeScope>
        <FailureMessage {...props} />
      </ThemeScope>
    </LanguageProvider>
  );
}

function FailureMessage({ failure, onRetry }: FailureProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 justify-center bg-canvas px-5">
      <EmptyState
        icon={CircleAlert}
        title={t(`common.${failure}.title`)}
        message={t(`common.${failure}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}
