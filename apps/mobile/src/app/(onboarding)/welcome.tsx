export { LanguageStep as default } from '@/components/onboarding/language-step';
