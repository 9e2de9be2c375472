export { CookScreen as default } from '@/components/cook/cook-screen';
