export { SupplementsScreen as default } from '@/components/supplements/supplements-screen';
