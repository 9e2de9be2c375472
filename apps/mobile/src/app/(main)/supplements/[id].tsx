export { SupplementEditorScreen as default } from '@/components/supplements/supplement-editor-screen';
