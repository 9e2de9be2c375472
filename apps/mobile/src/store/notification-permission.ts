import { create } from 'zustand';
import type { Permission } from '@/services/notifications';

/** The phone's last answer, shared so that a grant on one screen reaches every scheduler. */
export const usePermissionStore = create<{ permission: Permission }>(() => ({
  permission: 'undetermined',
}));
