import { router } from 'expo-router';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/hooks/use-settings';
import { Button } from '../ui/button';
import { TabScreen } from '../ui/screen';
import { RecipeBrowser } from './recipe-browser';

export function RecipesScreen(): ReactNode {
  const { t } = useTranslation();
  const { phase } = useSettings();

  return (
    <TabScreen
      title={t('common.tabs.recipes')}
      action={
        <Button
          variant="quiet"
          size="small"
          icon={Refrigerator}
          label={t('pantry.title')}
          onPress={() => router.navigate('/pantry')}
        />
      }
    >
      {/* The key starts the filters afresh when the user moves to another phase. */}
      <RecipeBrowser key={phase} />
    </TabScreen>
  );
}
