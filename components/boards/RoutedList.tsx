import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { useBoardList, type BoardListDetail } from '@/context/board-lists';
import { useText } from '@/context/text';

import { MissingRecord } from '../MissingRecord';

export type ListScreenProps = { list: BoardListDetail };

/** Loads the list that the route names, for a screen that needs one. */
export function RoutedList({ screen: ListScreen }: { screen: ComponentType<ListScreenProps> }): ReactNode {
  const t = useText();
  const list = useBoardList(useLocalSearchParams<{ id: string }>().id);
  return list ? (
    <ListScreen key={list.id} list={list} />
  ) : (
    <MissingRecord title={t('boards.lists.title')} record={list} />
  );
}
