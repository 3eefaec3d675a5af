export { FinishScreen as default } from '@/components/calculators/FinishScreen';
