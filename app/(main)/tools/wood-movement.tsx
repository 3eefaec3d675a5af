export { MovementScreen as default } from '@/components/calculators/MovementScreen';
