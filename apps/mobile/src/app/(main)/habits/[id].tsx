export { HabitEditorScreen as default } from '@/components/habits/habit-editor-screen';
