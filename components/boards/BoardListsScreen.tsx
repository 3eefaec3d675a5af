import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';

import { useBoardLists, type BoardListSummary } from '@/context/board-lists';
import { useStatuses, useStatusName } from '@/context/statuses';
import { useText } from '@/context/text';
import { totalsOf } from '@/lib/domain/boards/totals';
import { dateOf } from '@/lib/domain/calendar';

import { Badge } from '../Badge';
import { Chips } from '../Chips';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { ToolScreen } from '../tools/ToolScreen';
import { useWording } from './wording';

const SavedList = memo(function SavedList({ list }: { list: BoardListSummary }): ReactNode {
  const words = useWording(list);
  const nameOf = useStatusName();
  const { toBuy, cost } = totalsOf(list);
  const detail = [words.volume(toBuy), list.projectName, words.format.date(dateOf(list.createdAt))];
  return (
    <ListRow
      card
      icon="layers-outline"
      title={list.name}
      detail={detail.filter(Boolean).join(' · ')}
      value={cost === null ? undefined : words.cost(cost)}
      onPress={() => router.navigate(`/board-lists/${list.id}`)}
    >
      <Badge label={nameOf(list.status)} hue={list.status.closed ? 'green' : undefined} />
    </ListRow>
  );
});

export function BoardListsScreen(): ReactNode {
  const t = useText();
  const [statusId, setStatusId] = useState<string | null>(null);
  const nameOf = useStatusName();
  const statuses = (useStatuses('boardList') ?? []).map((status) => ({ value: status.id, label: nameOf(status) }));
  const add = { label: t('boards.lists.new'), onPress: () => router.dismissTo('/tools/board-foot') };
  const filters = [{ value: null, label: t('common.all') }, ...statuses];
  return (
    <ToolScreen tool="board-foot" title={t('boards.lists.title')} scroll={false}>
      <PagedList
        {...useBoardLists(statusId)}
        add={add}
        header={<Chips scroll label={t('common.status')} options={filters} value={statusId} onChange={setStatusId} />}
        renderRow={(list) => <SavedList list={list} />}
        empty={
          <EmptyState
            icon="layers-outline"
            title={t(statusId ? 'common.noMatches.title' : 'boards.lists.emptyTitle')}
            hint={t(statusId ? 'boards.lists.noneWithStatus' : 'boards.lists.emptyHint')}
          />
        }
      />
    </ToolScreen>
  );
}
