import { useCallback, useMemo, useState, type ReactNode } from 'react';

import type { CutSearch } from '@/context/cut-search';
import { useOffcuts } from '@/context/offcuts';
import { useFormats } from '@/context/text';
import { dateOf } from '@/lib/domain/calendar';
import { jobsOf, withPlans } from '@/lib/domain/cut-list/jobs';
import { countTicks, layoutViews, type LayoutView } from '@/lib/domain/cut-list/layouts';
import { lacksOffcuts } from '@/lib/domain/cut-list/offcuts';
import { leftOutOf } from '@/lib/domain/cut-list/unplaced';
import type { CutResult } from '@/lib/domain/records/shop';

import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { Text } from '../../Text';
import { useBench } from '../bench';
import { RowList, type LazyRow } from '../RowList';
import { SawView } from '../saw/SawView';
import { joined } from '../words';
import { LayoutCard } from './LayoutCard';
import { LeftOutCard } from './LeftOutCard';
import { isProven, PlanResult } from './PlanResult';
import { ShoppingCard } from './ShoppingCard';

type Props = { search: CutSearch; outdated: boolean; onSearchLonger(): unknown; onPrice(): unknown };

function PlanNotices({ result, outdated }: { result: CutResult; outdated: boolean }): ReactNode {
  const {
    work: { type, cutAt },
    words: { t },
    plan,
  } = useBench();
  const format = useFormats();
  const onHand = useOffcuts(type);
  return (
    <>
      {cutAt !== null && <Banner tone="success" message={t('cuts.done.on', { date: format.date(dateOf(cutAt)) })} />}
      {outdated && <Banner tone="warning" message={t('cuts.plan.outdated')} />}
      {!outdated && cutAt === null && onHand && lacksOffcuts(result, onHand) && (
        <Banner tone="warning" message={t('cuts.plan.offcutGone')}>
          <Button look="tinted" label={t('cuts.plan.again')} onPress={() => plan()} />
        </Banner>
      )}
    </>
  );
}

function Plan({ result, search, outdated, onSearchLonger, onPrice }: Props & { result: CutResult }): ReactNode {
  const {
    work: { units, ticks, cutAt },
    saved,
    words,
    plan,
  } = useBench();
  const { t } = words;
  const format = useFormats();
  const [atSaw, setAtSaw] = useState<number | null>(null);
  const { inputs } = result;
  const jobs = useMemo(() => jobsOf(inputs, units), [inputs, units]);
  const plans = useMemo(() => withPlans(jobs, result.plans), [jobs, result.plans]);
  const views = useMemo(() => layoutViews(plans, inputs), [plans, inputs]);
  const leftOut = useMemo(() => plans.flatMap(leftOutOf), [plans]);
  const { running, stop } = search;

  // The plan must hold still while it is being cut.
  const open = useCallback(({ first }: LayoutView) => stop().then(() => setAtSaw(first)), [stop]);

  const grainBound = leftOut.filter(({ reason }) => reason === 'grain').map(({ part }) => part.id);
  const rows: LazyRow[] = [
    ...leftOut.map((each) => ({
      id: each.part.id,
      render: () => <LeftOutCard leftOut={each} trim={inputs.trim} grainBound={grainBound} />,
    })),
    { id: 'shopping', render: () => <ShoppingCard result={result} busy={!!running} onPrice={onPrice} /> },
    ...views.map((view) => ({
      id: view.id,
      render: () => <LayoutCard view={view} words={words} ticked={countTicks(view, ticks)} onOpen={open} />,
    })),
  ];
  const mayImprove = !running && !outdated && cutAt === null && views.length > 0 && !isProven(plans);
  const header = (
    <>
      <PlanNotices result={result} outdated={outdated} />
      <PlanResult plans={plans} />
      <Text type="small" tone="muted">
        {joined(saved && format.date(saved.date), words.saw(inputs), saved?.notes)}
      </Text>
      {mayImprove && (
        <Button look="tinted" icon="hourglass-outline" label={t('cuts.plan.longer')} onPress={onSearchLonger} />
      )}
    </>
  );
  const footer =
    !running && !outdated ? (
      <Button look="plain" icon="refresh-outline" label={t('cuts.plan.afresh')} onPress={() => plan()} />
    ) : undefined;
  return (
    <>
      <RowList rows={rows} header={header} footer={footer} />
      {atSaw !== null && views.length > 0 && (
        <SawView views={views} sheet={atSaw} onSheet={setAtSaw} onClose={() => setAtSaw(null)} />
      )}
    </>
  );
}

export function PlanTab(props: Props): ReactNode {
  const {
    work,
    words: { t },
    show,
  } = useBench();
  const result = props.search.running?.result ?? work.result;
  if (result) return <Plan {...props} result={result} />;
  const hasParts = work.inputs.parts.length > 0;
  return (
    <EmptyState
      icon="cut-outline"
      title={t('cuts.plan.emptyTitle')}
      hint={t(hasParts ? 'cuts.plan.readyHint' : 'cuts.plan.emptyHint')}
      action={hasParts ? undefined : { label: t('cuts.plan.addParts'), onPress: () => show('parts') }}
    />
  );
}
