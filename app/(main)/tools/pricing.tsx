export { PricingScreen as default } from '@/components/pricing/PricingScreen';
