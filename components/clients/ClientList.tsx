import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useClients, useHasArchivedClients } from '@/context/clients';
import { useText } from '@/context/text';

import { Badge } from '../Badge';
import { Chips } from '../Chips';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { ClientSheet } from './ClientSheet';

const openClient = (id: string): void => router.navigate(`/clients/${id}`);

export function ClientList(): ReactNode {
  const t = useText();
  const [search, setSearch] = useState('');
  const [archiveChosen, setArchiveChosen] = useState(false);
  const [adding, setAdding] = useState(false);
  const hasArchive = useHasArchivedClients();
  const archived = archiveChosen && hasArchive;
  const add = { label: t('clients.new'), onPress: () => setAdding(true) };
  const shelves = [
    { value: false, label: t('clients.current') },
    { value: true, label: t('clients.archive') },
  ];
  return (
    <>
      <PagedList
        {...useClients({ search, archived })}
        add={add}
        header={
          <>
            <SearchField label={t('clients.search')} onSearch={setSearch} />
            {hasArchive && (
              <Chips
                label={t('common.business.clients')}
                options={shelves}
                value={archived}
                onChange={setArchiveChosen}
              />
            )}
          </>
        }
        renderRow={(client) => (
          <ListRow
            card
            icon="person-outline"
            hue={client.archived ? 'slate' : undefined}
            title={client.name}
            detail={client.phone || client.email}
            onPress={() => openClient(client.id)}
          >
            {client.archived && <Badge hue="slate" label={t('clients.archived')} />}
          </ListRow>
        )}
        empty={
          search ? (
            <EmptyState icon="search-outline" title={t('common.noMatches.title')} hint={t('common.noMatches.hint')} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('clients.empty.title')}
              hint={t('clients.empty.hint')}
              action={{ ...add, label: t('clients.empty.action') }}
            />
          )
        }
      />
      {adding && <ClientSheet onSaved={openClient} onClose={() => setAdding(false)} />}
    </>
  );
}
