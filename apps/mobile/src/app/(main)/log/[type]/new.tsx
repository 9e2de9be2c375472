export { EntryEditorScreen as default } from '@/components/logs/entry-editor-screen';
