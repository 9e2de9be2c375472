export { LabsScreen as default } from '@/components/labs/labs-screen';
