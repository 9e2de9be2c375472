export { MeditationScreen as default } from '@/components/meditations/meditation-screen';
