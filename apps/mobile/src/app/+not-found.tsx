import { Redirect } from 'expo-router';
import { use, type ReactNode } from 'react';
import { SettingsContext } from '@/hooks/use-settings';

export default function NotFound(): ReactNode {
  return <Redirect href={use(SettingsContext) ? '/' : '/welcome'} />;
}
