import type { ReactNode } from 'react';

import { useText } from '@/context/text';

import { Card } from '../Card';
import { Text } from '../Text';

export function WoodCredits(): ReactNode {
  const t = useText();
  return (
    <Card title={t('wood.credits.title')}>
      <Text type="small" tone="muted" selectable>
        {t('wood.credits.text')}
      </Text>
    </Card>
  );
}
