export { BoardListsScreen as default } from '@/components/boards/BoardListsScreen';
