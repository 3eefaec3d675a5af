export { SpeciesScreen as default } from '@/components/wood/SpeciesScreen';
