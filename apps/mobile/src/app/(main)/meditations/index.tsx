export { MeditationsScreen as default } from '@/components/meditations/meditations-screen';
