export { WaterGoalScreen as default } from '@/components/settings/water-goal-screen';
