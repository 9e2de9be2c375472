export { ShoppingScreen as default } from '@/components/shopping/shopping-screen';
