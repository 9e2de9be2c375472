export { JournalEditorScreen as default } from '@/components/journal/journal-editor-screen';
