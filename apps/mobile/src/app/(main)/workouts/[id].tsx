export { SessionScreen as default } from '@/components/workouts/session-screen';
