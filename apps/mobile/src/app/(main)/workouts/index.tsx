export { WorkoutsScreen as default } from '@/components/workouts/workouts-screen';
