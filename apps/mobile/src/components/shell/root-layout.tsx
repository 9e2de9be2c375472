import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useOpenedStorage } from '@/hooks/use-opened-storage';
import { StorageContext } from '@/hooks/use-storage';
import { fonts } from '@/theme/fonts';
import { ThemeScope } from '@/theme/theme-scope';
import { FailureScreen } from './failure-screen';
import { NoticeGate } from './notice-gate';

/** Keeps the splash screen up until the fonts and the database are ready. */
export function RootLayout(): ReactNode {
  const [hasFonts, fontError] = useFonts(fonts);
  const { storage, retry } = useOpenedStorage();
  const isLoading = storage === 'opening' || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (storage === 'failed')
    return <FailureScreen failure="storageFailed" onRetry={retry} />;

  return (
    <StorageContext value={storage}>
      <KeyboardProvider>
        <ThemeScope>
          <StatusBar style="auto" />
          <NoticeGate />
        </ThemeScope>
      </KeyboardProvider>
    </StorageContext>
  );
}
