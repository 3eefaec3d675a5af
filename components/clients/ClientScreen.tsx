import { useState, type ReactNode } from 'react';

import { setClientArchived, useClient } from '@/context/clients';
import { useText } from '@/context/text';

import { Banner } from '../Banner';
import { LinkedDocuments } from '../billing/LinkedDocuments';
import { Button } from '../Button';
import { Card } from '../Card';
import { MissingRecord } from '../MissingRecord';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { ClientBalance } from './ClientBalance';
import { ClientProjects } from './ClientProjects';
import { ClientSheet } from './ClientSheet';
import { ContactRows } from './ContactRows';
import { RetireButton } from './RetireButton';

export function ClientScreen({ id }: { id: string }): ReactNode {
  const t = useText();
  const client = useClient(id);
  const [editing, setEditing] = useState(false);
  if (!client) return <MissingRecord title={t('clients.client')} record={client} />;
  const edit = (): void => setEditing(true);
  return (
    <Screen title={client.name} action={{ icon: 'create-outline', label: t('clients.edit'), onPress: edit }}>
      {client.archived && (
        <Banner tone="warning" message={t('clients.archivedHint')}>
          <Button look="tinted" label={t('clients.restore')} onPress={() => setClientArchived(id, false)} />
        </Banner>
      )}
      <ClientBalance clientId={id} />
      <ContactRows party={client} onAdd={edit} />
      {!!client.notes && (
        <Card title={t('common.notes')}>
          <Text selectable>{client.notes}</Text>
        </Card>
      )}
      <ClientProjects clientId={id} />
      <LinkedDocuments clientId={id} />
      <RetireButton client={client} />
      {editing && <ClientSheet client={client} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
