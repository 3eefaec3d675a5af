export { SpacingScreen as default } from '@/components/calculators/SpacingScreen';
