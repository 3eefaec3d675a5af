export { StatusesScreen as default } from '@/components/settings/StatusesScreen';
