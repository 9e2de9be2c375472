import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '@/hooks/notifications/use-notification-permission';
import { useServices } from '@/hooks/use-services';
import { Banner } from '../ui/banner';

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { permission } = useNotificationPermission();

  if (permission !== 'denied') return null;

  return (
    <Banner
      message={t('reminders.denied')}
      action={t('common.openSettings')}
      onPress={() => device.openSettings()}
    />
  );
}
