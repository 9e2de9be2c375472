export { LabEditorScreen as default } from '@/components/labs/lab-editor-screen';
