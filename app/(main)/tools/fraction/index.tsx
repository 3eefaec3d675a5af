export { FractionScreen as default } from '@/components/fraction/FractionScreen';
