export { DaySummaryScreen as default } from '@/components/commands/day-summary-screen';
