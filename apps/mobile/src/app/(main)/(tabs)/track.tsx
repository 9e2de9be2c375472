export { TrackScreen as default } from '@/components/track/track-screen';
