export { NoticeStep as default } from '@/components/onboarding/notice-step';
