export { PantryItemScreen as default } from '@/components/pantry/pantry-item-screen';
