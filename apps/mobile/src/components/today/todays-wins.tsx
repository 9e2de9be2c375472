import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWins } from '@/hooks/logs/use-entries';
import { useEntryActions } from '@/hooks/logs/use-entry-actions';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { blankEntry } from '@/lib/logs/entry';
import { winSchema } from '@/lib/logs/entry-form';
import { logRoutes } from '@/lib/logs/routes';
import type { Day } from '@/lib/time/days';
import { Button } from '../ui/button';
import { Input } from '../ui/input';
import { Row } from '../ui/row';
import { Section } from '../ui/section';
import { LiveText } from '../ui/live-text';

export function TodaysWins({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const wins = useWins(today);

  return (
    <Section title={t('today.win')}>
      <WinForm />
      {wins.map(({ id, text }) => (
        <Row
          key={id}
          title={text ?? ''}
          onPress={() => router.navigate(logRoutes.win)}
        />
      ))}
    </Section>
  );
}

function WinForm(): ReactNode {
  const { t } = useTranslation();
  const { save } = useEntryActions();
  const form = useValidatedForm(winSchema, { text: '' });
  const { field, fieldState, formState } = useController({
    control: form.control,
    name: 'text',
  });

  const submit = form.handleSubmit(({ text }) => {
    if (save({ ...blankEntry('win', new Date()), text })) form.reset();
  });

  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center gap-2">
        <Input
          label={t('logs.win.question')}
          placeholder={t('logs.win.question')}
          value={field.value}
          onChangeText={field.onChange}
          returnKeyType="done"
          onSubmitEditing={() => fieldState.isDirty && submit()}
          className="min-w-0 flex-1"
        />
        {fieldState.isDirty && (
          <Button
            size="small"
            label={t('common.save')}
            spokenLabel={t('today.saveWin')}
            isDisabled={formState.isSubmitting}
            onPress={submit}
          />
        )}
      </View>
      {fieldState.isDirty && fieldState.error?.message && (
        <LiveText role="alert" variant="small" tone="error">
          {fieldState.error.message}
        </LiveText>
      )}
    </View>
  );
}
