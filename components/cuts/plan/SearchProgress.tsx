import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/tokens';
import type { Running } from '@/context/cut-search';
import { useText } from '@/context/text';
import { useTheme } from '@/context/theme';

import { Button } from '../../Button';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

const TICK_MS = 150;

export function SearchProgress({ startedAt, budget, onStop }: Running & { onStop(): unknown }): ReactNode {
  const t = useText();
  const { accent } = useTheme();
  const [now, setNow] = useState(startedAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const percent = Math.round(100 * Math.min(1, Math.max(0, now - startedAt) / budget));
  const bar = { height: 6, borderRadius: RADIUS.pill };
  return (
    <Row gap="md">
      <Column grow gap="xs">
        <Text type="small">{t('cuts.plan.searching')}</Text>
        <View
          role="progressbar"
          aria-label={t('cuts.plan.searching')}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          style={[bar, { backgroundColor: accent.edge }]}
        >
          <View style={[bar, { width: `${percent}%`, backgroundColor: accent.ink }]} />
        </View>
      </Column>
      <Button look="tinted" icon="stop-outline" label={t('cuts.plan.stop')} onPress={onStop} />
    </Row>
  );
}
