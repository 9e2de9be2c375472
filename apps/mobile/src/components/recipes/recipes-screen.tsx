import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/use-settings';
import { PantryButton } from '../pantry/pantry-button';
import { TabScreen } from '../ui/screen';
import { RecipeBrowser } from './recipe-browser';

export function RecipesScreen(): ReactNode {
  const { t } = useTranslation();
  const { phase } = useSettings();

  return (
    <TabScreen title={t('common.tabs.recipes')} action={<PantryButton />}>
      {/* The key starts the filters afresh when the user moves to another phase. */}
      <RecipeBrowser key={phase} />
    </TabScreen>
  );
}
