export { BarcodeScreen as default } from '@/components/pantry/barcode-screen';
