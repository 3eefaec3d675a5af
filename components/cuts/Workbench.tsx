import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import type { ChangeWork } from '@/context/cut-draft';
import { useCutSearch } from '@/context/cut-search';
import { ask } from '@/context/notices';
import { isOutdated } from '@/lib/domain/cut-list/planning';
import type { CutWork } from '@/lib/domain/cut-list/work';

import { Button } from '../Button';
import { Segmented } from '../Chips';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import { Screen } from '../Screen';
import { BenchContext, toolOf, useCutWords, type Bench, type BenchTab } from './bench';
import { PartsTab } from './editor/PartsTab';
import { StockTab } from './editor/StockTab';
import { PlanTab } from './plan/PlanTab';
import { SearchProgress } from './plan/SearchProgress';
import { useHistory } from './use-history';
import { useExportCsv } from './use-export-csv';

const TABS = ['parts', 'stock', 'plan'] as const;

type Props = Pick<Bench, 'saved'> & {
  title: string;
  work: CutWork;
  change: ChangeWork;
  menu: (MenuItem | false)[];
  /** The main action once the plan is current. */
  next: MenuItem | null;
  /** Prices what the plan needs bought. */
  onPrice(): unknown;
  /** Sheets that the menu or the main action has opened. */
  children?: ReactNode;
};

/** The screen of one cut list, for both tools, saved or not. */
export function Workbench({ title, work, saved, change, menu, next, onPrice, children }: Props): ReactNode {
  const { type, inputs, result, ticks, cutAt } = work;
  const words = useCutWords(work);
  const { t } = words;
  const [tab, show] = useState<BenchTab>(result ? 'plan' : 'parts');
  const [menuOpen, setMenuOpen] = useState(false);
  const history = useHistory(change);
  const search = useCutSearch(work, change);
  const exportCsv = useExportCsv(work, title);
  const outdated = useMemo(() => !!result && isOutdated(result, inputs), [result, inputs]);

  const mayReplacePlan = async (): Promise<boolean> =>
    (ticks.length === 0 && cutAt === null) ||
    ask({
      title: t('cuts.replace.title'),
      message: t('cuts.replace.message'),
      confirmLabel: t('cuts.replace.confirm'),
    });

  const plan: Bench['plan'] = async (fix) => {
    Keyboard.dismiss();
    if (!(await mayReplacePlan())) return;
    if (fix) await history.edit(fix);
    await search.plan(fix ? fix(inputs) : inputs);
    show('plan');
  };
  const searchLonger = async (): Promise<void> => void ((await mayReplacePlan()) && search.searchLonger());

  function mainAction(): ReactNode {
    if (search.running) return <SearchProgress {...search.running} onStop={search.stop} />;
    if (inputs.parts.length === 0) return null;
    if (!result || outdated)
      return (
        <Button icon="cut-outline" label={t(result ? 'cuts.plan.again' : 'cuts.plan.make')} onPress={() => plan()} />
      );
    if (tab !== 'plan') return <Button label={t('cuts.plan.show')} onPress={() => show('plan')} />;
    return next && <Button key="next" icon={next.icon} label={next.label} onPress={next.onPress} />;
  }

  const sharedMenu: Props['menu'] = [
    !!result && {
      label: t('cuts.menu.print'),
      icon: 'print-outline',
      onPress: () => router.navigate(saved ? `/cut-lists/${saved.id}/print` : `/cut-lists/print?type=${type}`),
    },
    inputs.parts.length > 0 && { label: t('cuts.menu.csv'), icon: 'document-text-outline', onPress: exportCsv },
  ];
  async function openMenu(): Promise<void> {
    await search.stop();
    setMenuOpen(true);
  }

  return (
    <BenchContext value={{ key: saved?.id ?? type, work, saved, words, change, plan, show, ...history }}>
      <Screen
        title={title}
        hue={toolOf(type).hue}
        scroll={false}
        action={{ icon: 'ellipsis-horizontal', label: t('common.more'), onPress: openMenu }}
        footer={mainAction()}
      >
        <View style={{ paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm }}>
          <Segmented
            label={t('cuts.tabs.label')}
            options={TABS.map((value) => ({ value, label: t(`cuts.tabs.${value}`) }))}
            value={tab}
            onChange={show}
          />
        </View>
        {tab === 'parts' && <PartsTab />}
        {tab === 'stock' && <StockTab />}
        {tab === 'plan' && (
          <PlanTab search={search} outdated={outdated} onSearchLonger={searchLonger} onPrice={onPrice} />
        )}
        {menuOpen && <MenuSheet title={title} items={[...sharedMenu, ...menu]} onClose={() => setMenuOpen(false)} />}
        {children}
      </Screen>
    </BenchContext>
  );
}
