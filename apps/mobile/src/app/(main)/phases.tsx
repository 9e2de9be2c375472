export { PhaseGuideScreen as default } from '@/components/settings/phase-guide-screen';
