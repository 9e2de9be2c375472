export { MainLayout as default } from '@/components/shell/main-layout';

export const unstable_settings = { anchor: '(tabs)' };
