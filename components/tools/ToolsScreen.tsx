import { useState, type ReactNode } from 'react';

import { TOOLS, type Tool } from '@/constants/tools';
import { useSetting } from '@/context/settings';
import { useText } from '@/context/text';
import { matchesSearch } from '@/lib/domain/text';

import { Section } from '../Card';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { Screen } from '../Screen';
import { TileGrid } from '../Tile';
import { ToolTile } from './ToolTile';

const GROUPS = ['favourites', 'calculators', 'utilities'] as const;

export function ToolsScreen(): ReactNode {
  const t = useText();
  const [search, setSearch] = useState('');
  const favourites = useSetting('favouriteTools');
  const found = TOOLS.filter(({ id }) => matchesSearch(`${t(`tools.${id}.name`)} ${t(`tools.${id}.about`)}`, search));
  const groupOf = (tool: Tool): string => (favourites.includes(tool.id) ? 'favourites' : tool.group);
  return (
    <Screen tab title={t('common.tabs.calculators')}>
      <SearchField label={t('tools.search')} onSearch={setSearch} />
      {GROUPS.filter((group) => found.some((tool) => groupOf(tool) === group)).map((group) => (
        <Section key={group} title={t(`tools.groups.${group}`)}>
          <TileGrid>{found.map((tool) => groupOf(tool) === group && <ToolTile key={tool.id} tool={tool} />)}</TileGrid>
        </Section>
      ))}
      {found.length === 0 && (
        <EmptyState icon="search-outline" title={t('common.noMatches.title')} hint={t('common.noMatches.hint')} />
      )}
    </Screen>
  );
}
