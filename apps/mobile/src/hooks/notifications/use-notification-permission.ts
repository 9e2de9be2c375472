import { useEffect } from 'react';
import type { Permission } from '@/services/notifications';
import { usePermissionStore } from '@/store/notification-permission';
import { useForegroundCount } from '../use-foreground-count';
import { useServices } from '../use-services';

function remember(permission: Permission): void {
  usePermissionStore.setState({ permission });
}

/** `request` shows the phone's prompt if it hasn't been answered yet. */
export function useNotificationPermission(): {
  permission: Permission;
  request(): void;
} {
  const { notifications } = useServices();
  const { permission } = usePermissionStore();
  const foregroundCount = useForegroundCount();

  // The user can change it in the phone's settings while the app is in the background.
  useEffect(() => {
    void notifications.permission().then(remember);
  }, [notifications, foregroundCount]);

  return {
    permission,
    request() {
      if (permission === 'undetermined')
        void notifications.requestPermission().then(remember);
    },
  };
}
