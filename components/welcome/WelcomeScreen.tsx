import type { ReactNode } from 'react';

import { changeFlags } from '@/context/settings';
import { useText } from '@/context/text';

import { Button } from '../Button';
import { Card } from '../Card';
import { GradientPanel } from '../ResultCard';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { LanguageChips } from './LanguageChips';
import { LegalRows } from './LegalRows';

export function WelcomeScreen(): ReactNode {
  const t = useText();
  const agree = (
    <Button
      testID="welcome-agree"
      label={t('legal.agree')}
      onPress={() => changeFlags({ acceptedAt: new Date().toISOString() })}
    />
  );
  return (
    <Screen tab title={t('common.appName')} footer={agree}>
      <GradientPanel>
        <Text type="large" tone="onAccent">
          {t('legal.headline')}
        </Text>
        <Text tone="onAccent">{t('legal.pitch')}</Text>
      </GradientPanel>
      <Card title={t('common.language')}>
        <LanguageChips />
      </Card>
      <LegalRows />
    </Screen>
  );
}
