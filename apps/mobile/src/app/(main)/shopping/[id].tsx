export { ShoppingItemScreen as default } from '@/components/shopping/shopping-item-screen';
