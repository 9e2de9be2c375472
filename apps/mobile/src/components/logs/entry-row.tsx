import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useValueText } from '@/hooks/logs/use-value-text';
import { useSettings } from '@/hooks/use-settings';
import { useFormats } from '@/i18n/use-language';
import type { LogEntry } from '@/lib/logs/entry';
import { shownValueOf } from '@/lib/logs/entry-form';
import { editorRoute } from '@/lib/logs/routes';
import { Row } from '../ui/row';

export const EntryRow = memo(function EntryRow(entry: LogEntry): ReactNode {
  const { id, type, time, text, quality } = entry;
  const { t } = useTranslation();
  const formats = useFormats();
  const valueText = useValueText(type);
  const value = shownValueOf(entry, useSettings().glucoseUnit) ?? 0;

  function rating(): string | undefined {
    if (type === 'symptom') return t('logs.symptom.rated', { severity: value });
    return quality === null ? undefined : t('logs.sleep.rated', { quality });
  }

  return (
    <Row
      title={text ?? valueText(value)}
      detail={rating()}
      value={formats.time(time)}
      onPress={() => router.navigate(editorRoute(type, id))}
    />
  );
});
