export { EpoxyScreen as default } from '@/components/calculators/EpoxyScreen';
