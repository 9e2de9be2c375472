import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useAcceptedSettings, useOnboarding } from '@/hooks/use-onboarding';
import { SettingsContext } from '@/hooks/use-settings';
import { LanguageProvider } from '@/i18n/language-provider';
import { ScreenStack } from './screen-stack';

/** Every route but onboarding lives in (main), so none can be reached before the notice is accepted. */
export function NoticeGate(): ReactNode {
  const settings = useAcceptedSettings();
  const onboarding = useOnboarding();

  return (
    <LanguageProvider language={settings?.lang ?? onboarding.lang}>
      <SettingsContext value={settings}>
        <ScreenStack>
          <Stack.Protected guard={settings !== null}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={settings === null}>
            <Stack.Screen name="(onboarding)" />
          </Stack.Protected>
        </ScreenStack>
      </SettingsContext>
    </LanguageProvider>
  );
}
