export { CurrencyScreen as default } from '@/components/settings/CurrencyScreen';
