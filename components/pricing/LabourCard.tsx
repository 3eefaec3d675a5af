import type { ReactNode } from 'react';

import type { PricingState } from '@/context/pricing';
import { changeSettings, useSetting } from '@/context/settings';
import { useText } from '@/context/text';
import { hasValue } from '@/lib/domain/numbers/entry';

import { Button } from '../Button';
import { Card } from '../Card';
import { MoneyField, NumberField } from '../fields/NumberField';
import { Split } from '../Layout';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';

export function LabourCard({ state: { job, change, currency } }: { state: PricingState }): ReactNode {
  const t = useText();
  const usualRate = useSetting('hourlyRate');
  const canBeUsual = useSetting('currency') === currency && hasValue(job.rate) && job.rate !== usualRate;
  return (
    <Card title={t('pricing.labour')}>
      <Split>
        <NumberField
          label={t('pricing.hours')}
          most="100000"
          places={2}
          value={job.hours}
          onChange={(hours) => change({ hours })}
        />
        <MoneyField
          fine
          currency={currency}
          label={t('pricing.rate')}
          value={job.rate}
          onChange={(rate) => change({ rate })}
        />
      </Split>
      {job.model === 'hourly' ? (
        <SwitchRow
          label={t('pricing.taxLabour')}
          value={job.labourTaxable}
          onChange={(labourTaxable) => change({ labourTaxable })}
        />
      ) : (
        <Text type="small" tone="muted">
          {t('pricing.labourIsCost')}
        </Text>
      )}
      {canBeUsual && (
        <Button look="plain" label={t('pricing.keepRate')} onPress={() => changeSettings({ hourlyRate: job.rate })} />
      )}
    </Card>
  );
}
