import { create } from 'zustand';

interface Toast {
  message: string;
  undo?: (() => void) | undefined;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, undo?: () => void): void {
  useToastStore.setState({ toast: { message, undo } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
