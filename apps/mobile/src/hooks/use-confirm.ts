import { useTranslation } from 'react-i18next';
import { useServices } from './use-services';

export interface Confirmation {
  title: string;
  message: string;
  confirm: string;
}

/** Asks before something that can't be undone. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useTranslation();

  return async ({ title, message, confirm }) => {
    const answer = await dialogs.ask({
      title,
      message,
      choices: [{ answer: true, label: confirm, isDestructive: true }],
      dismissLabel: t('common.cancel'),
    });
    return answer ?? false;
  };
}
