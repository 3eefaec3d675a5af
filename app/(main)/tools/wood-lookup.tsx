export { WoodLookupScreen as default } from '@/components/wood/WoodLookupScreen';
