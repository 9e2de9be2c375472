import { useTranslation } from 'react-i18next';
import { deleteAllRecords, eraseDeletedRecords } from '@/db/all-records';
import { hideToast } from '@/store/toast';
import { useConfirm } from '../use-confirm';
import { useServices } from '../use-services';
import { useStorage } from '../use-storage';
import { useWrite } from '../use-write';

/** With the settings gone, the notice gate returns to onboarding. */
export function useDeleteAll(): () => Promise<void> {
  const { t } = useTranslation();
  const {
    assistant,
    dialogs,
    documents,
    notifications,
    photos,
    secrets,
    widgets,
  } = useServices();
  const { db } = useStorage();
  const confirm = useConfirm();
  const write = useWrite();

  const cleanups = [
    hideToast,
    () => eraseDeletedRecords(db),
    () => photos.clear(),
    () => documents.clear(),
    () => notifications.clear(),
    () => widgets.clear(),
    () => assistant.clear(),
    () => secrets.clear(),
  ];

  /** A cleanup that fails doesn't hold up the others. */
  async function cleanUp(): Promise<void> {
    const results = await Promise.allSettled(
      cleanups.map(async (cleanup) => cleanup()),
    );
    if (results.every(({ status }) => status === 'fulfilled')) return;

    const shouldRetry = await dialogs.ask({
      ...t('backup.deleteAll.unfinished', { returnObjects: true }),
      choices: [{ answer: true, label: t('common.tryAgain') }],
      dismissLabel: t('common.close'),
    });
    if (shouldRetry) await cleanUp();
  }

  return async () => {
    const question = t('backup.deleteAll.question', { returnObjects: true });
    if ((await confirm(question)) && write(deleteAllRecords)) await cleanUp();
  };
}
