import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditedEntry, useEntryType } from '@/hooks/logs/use-entries';
import { useEntryActions } from '@/hooks/logs/use-entry-actions';
import { useSettings } from '@/hooks/use-settings';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { blankEntry, type EntryType, type LogEntry } from '@/lib/logs/entry';
import { applyValues, entrySchema, toTypedEntry } from '@/lib/logs/entry-form';
import { DayField, TimeField } from '../forms/date-time-fields';
import { EditorScreen } from '../forms/editor-screen';
import { GoneScreen } from '../ui/gone-screen';
import { EntryFields } from './entry-fields';

export function EntryEditorScreen(): ReactNode {
  const type = useEntryType();
  const stored = useEditedEntry();

  if (!type || stored === 'gone' || (stored && stored.type !== type))
    return <GoneScreen />;
  return <EntryEditor key={stored?.id ?? type} type={type} stored={stored} />;
}

function EntryEditor({
  type,
  stored,
}: {
  type: EntryType;
  stored: LogEntry | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { save, remove } = useEntryActions();
  const [entry] = useState(() => stored ?? blankEntry(type, new Date()));
  const form = useValidatedForm(
    (rules) => entrySchema(rules, type, settings.glucoseUnit),
    toTypedEntry(entry, settings),
  );

  return (
    <EditorScreen
      title={stored ? t('logs.edit') : t(`logs.${type}.add`)}
      form={form}
      onSave={(values) =>
        save(applyValues(entry, values, settings.glucoseUnit))
      }
      onDelete={stored && (() => remove(stored))}
    >
      <EntryFields type={type} form={form} />
      <DayField control={form.control} name="date" label={t('common.date')} />
      <TimeField control={form.control} name="time" label={t('common.time')} />
    </EditorScreen>
  );
}
