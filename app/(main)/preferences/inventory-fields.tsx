export { FieldsScreen as default } from '@/components/settings/FieldsScreen';
