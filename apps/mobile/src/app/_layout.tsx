export { CrashScreen as ErrorBoundary } from '@/components/shell/failure-screen';
export { RootLayout as default } from '@/components/shell/root-layout';
