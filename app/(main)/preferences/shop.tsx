export { ShopDefaultsScreen as default } from '@/components/settings/ShopDefaultsScreen';
