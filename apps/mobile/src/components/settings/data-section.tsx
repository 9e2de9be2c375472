import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDeleteAll } from '@/hooks/backup/use-delete-all';
import { useExport } from '@/hooks/backup/use-export';
import { useRestore } from '@/hooks/backup/use-restore';
import { usePalette } from '@/theme/use-palette';
import { Row } from '../ui/row';
import { Section } from '../ui/section';

const jobNames = ['export', 'restore', 'deleteAll'] as const;
type JobName = (typeof jobNames)[number];

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const jobs = {
    export: useExport(),
    restore: useRestore(),
    deleteAll: useDeleteAll(),
  };
  const [running, setRunning] = useState<JobName | null>(null);

  function start(name: JobName): void {
    if (running) return;
    setRunning(name);
    // Years of records block the thread for a while, so the spinner is drawn first.
    setTimeout(() => jobs[name]().finally(() => setRunning(null)));
  }

  return (
    <Section title={t('backup.title')}>
      {jobNames.map((name) => (
        <Row
          key={name}
          title={t(`backup.${name}.title`)}
          detail={t(`backup.${name}.detail`)}
          leading={
            name === running && (
              <ActivityIndicator
                accessibilityLabel={t('backup.working')}
                color={ink}
              />
            )
          }
          onPress={() => start(name)}
        />
      ))}
    </Section>
  );
}
