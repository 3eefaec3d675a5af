export { KerfScreen as default } from '@/components/fraction/KerfScreen';
