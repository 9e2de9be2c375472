export { NoticeScreen as default } from '@/components/notice/notice-screen';
