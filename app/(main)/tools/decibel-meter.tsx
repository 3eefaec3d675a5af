export { DecibelScreen as default } from '@/components/sound/DecibelScreen';
