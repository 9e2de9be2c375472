import { useTranslation } from 'react-i18next';
import { readAllRecords } from '@/db/all-records';
import { exportFileName, writeExportFile } from '@/lib/backup/export-file';
import { useServices } from '../use-services';
import { useStorage } from '../use-storage';

export function useExport(): () => Promise<void> {
  const { t } = useTranslation();
  const { dialogs, documents } = useServices();
  const { db } = useStorage();

  return async () => {
    const now = new Date();
    try {
      const json = writeExportFile(readAllRecords(db), t('notice.line'), now);
      await documents.share(exportFileName(now), json);
    } catch {
      await dialogs.ask({
        ...t('backup.export.failed', { returnObjects: true }),
        choices: [],
        dismissLabel: t('common.ok'),
      });
    }
  };
}
