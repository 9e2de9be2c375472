import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { waterGoalSchema } from '@/lib/settings/water-goal';
import { EditorScreen } from '../forms/editor-screen';
import { TextField } from '../forms/text-field';

export function WaterGoalScreen(): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateSettings();
  const form = useValidatedForm(waterGoalSchema, {
    waterGoal_ml: String(useSettings().waterGoal_ml),
  });

  return (
    <EditorScreen
      title={t('settings.waterGoal.title')}
      form={form}
      onSave={update}
    >
      <TextField
        autoFocus
        control={form.control}
        name="waterGoal_ml"
        label={t('settings.waterGoal.label')}
        inputMode="numeric"
      />
    </EditorScreen>
  );
}
