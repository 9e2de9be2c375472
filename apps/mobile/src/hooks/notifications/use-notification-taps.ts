import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../use-services';

export function useNotificationTaps(): void {
  const { notifications } = useServices();
  useEffect(
    () => notifications.onOpen((href) => router.navigate(href)),
    [notifications],
  );
}
