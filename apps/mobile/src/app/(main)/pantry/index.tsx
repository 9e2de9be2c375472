export { PantryScreen as default } from '@/components/pantry/pantry-screen';
