export { CommandScreen as default } from '@/components/commands/command-screen';
