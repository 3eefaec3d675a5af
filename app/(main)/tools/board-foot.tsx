export { BoardFootScreen as default } from '@/components/boards/BoardFootScreen';
