import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useEditedJournalEntry,
  useJournalActions,
} from '@/hooks/journal/use-journal';
import { useToday } from '@/hooks/use-clock';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useLanguage } from '@/i18n/use-language';
import {
  journalFormSchema,
  type JournalEntry,
  type JournalKind,
} from '@/lib/journal/journal-entry';
import { promptsOn } from '@/lib/journal/prompts';
import { DayField } from '../forms/date-time-fields';
import { EditorScreen } from '../forms/editor-screen';
import { TextField } from '../forms/text-field';
import { GoneScreen } from '../ui/gone-screen';

export function JournalEditorScreen(): ReactNode {
  const entry = useEditedJournalEntry();
  const { kind } = useLocalSearchParams();

  if (entry === 'gone') return <GoneScreen />;
  return (
    <JournalEditor entry={entry} newKind={kind === 'dream' ? kind : 'daily'} />
  );
}

interface JournalEditorProps {
  entry: JournalEntry | undefined;
  newKind: JournalKind;
}

function JournalEditor({ entry, newKind }: JournalEditorProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { save, remove } = useJournalActions();
  const form = useValidatedForm(
    (rules) => journalFormSchema(rules, t('journal.nothingWritten')),
    {
      kind: entry?.kind ?? newKind,
      date: entry?.date ?? today,
      gratitude: entry?.gratitude ?? '',
      reflection: entry?.reflection ?? '',
      body: entry?.body ?? '',
    },
  );
  const { control } = form;
  const [kind, date] = useWatch({ control, name: ['kind', 'date'] });
  const prompts = promptsOn(date, useLanguage());

  return (
    <EditorScreen
      title={t(`journal.kinds.${kind}`)}
      form={form}
      onSave={(values) => save(values, entry?.id)}
      onDelete={entry && (() => remove(entry.id))}
    >
      <DayField control={control} name="date" label={t('common.date')} />
      {kind === 'daily' && (
        <>
          <TextField
            multiline
            control={control}
            name="gratitude"
            label={prompts.gratitude}
          />
          <TextField
            multiline
            control={control}
            name="reflection"
            label={prompts.reflection}
          />
        </>
      )}
      <TextField
        multiline
        control={control}
        name="body"
        label={t(`journal.body.${kind}`)}
      />
    </EditorScreen>
  );
}
