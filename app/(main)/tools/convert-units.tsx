export { ConverterScreen as default } from '@/components/calculators/ConverterScreen';
