export { EraseScreen as default } from '@/components/backup/EraseScreen';
