import { useTranslation } from 'react-i18next';
import { replaceAllRecords } from '@/db/all-records';
import { useFormats } from '@/i18n/use-language';
import {
  largestExportMegabytes,
  readExportFile,
  type Backup,
  type FileFault,
} from '@/lib/backup/export-file';
import { dayOf } from '@/lib/time/days';
import type { Documents } from '@/services/documents';
import { showToast } from '@/store/toast';
import { useConfirm } from '../use-confirm';
import { useServices } from '../use-services';
import { useWrite } from '../use-write';
import { useNotificationPermission } from '../notifications/use-notification-permission';

type Refusal = FileFault | 'tooLarge' | 'unreadable';

export function useRestore(): () => Promise<void> {
  const { t } = useTranslation();
  const formats = useFormats();
  const { dialogs, documents, photos } = useServices();
  const notificationPermission = useNotificationPermission();
  const confirm = useConfirm();
  const write = useWrite();

  async function refuse(cause: Refusal): Promise<void> {
    await dialogs.ask({
      title: t('backup.restore.refused'),
      message: t(`backup.restore.causes.${cause}`, {
        megabytes: largestExportMegabytes,
      }),
      choices: [],
      dismissLabel: t('common.ok'),
    });
  }

  async function replaceWith({ exportedAt, tables }: Backup): Promise<void> {
    const date = formats.day(dayOf(new Date(exportedAt)), 'withYear');
    const question = t('backup.restore.question', {
      returnObjects: true,
      date,
    });
    if (!(await confirm(question))) return;
    if (!write((db) => replaceAllRecords(db, tables))) return;

    const [{ lang, remindersOn }] = tables.settings;
    showToast(t('backup.restore.done', { lng: lang }));
    photos.clear();

    // A new phone hasn't been asked yet, and would ring none of the restored reminders.
    const hasRoutines = tables.supplements.length + tables.habits.length > 0;
    if (remindersOn && hasRoutines) notificationPermission.request();
  }

  return async () => {
    const picked = await pickBackup(documents);
    if (picked === 'canceled') return;
    await (typeof picked === 'string' ? refuse(picked) : replaceWith(picked));
  };
}

async function pickBackup(
  documents: Documents,
): Promise<Backup | Refusal | 'canceled'> {
  const picked = await documents
    .pick(largestExportMegabytes * 1e6)
    .catch(() => 'unreadable' as const);
  return typeof picked === 'string' ? picked : readExportFile(picked.text);
}
