export { EntryLogScreen as default } from '@/components/logs/entry-log-screen';
