import { router } from 'expo-router';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';

export function PantryButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="quiet"
      size="small"
      icon={Refrigerator}
      label={t('pantry.title')}
      onPress={() => router.navigate('/pantry')}
    />
  );
}
