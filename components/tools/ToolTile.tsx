import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Tool } from '@/constants/tools';
import { changeSettings, useSetting } from '@/context/settings';
import { useText } from '@/context/text';

import { IconButton } from '../Button';
import { Tile } from '../Tile';

export function ToolTile({ tool: { id, icon, hue } }: { tool: Tool }): ReactNode {
  const t = useText();
  const favourites = useSetting('favouriteTools');
  const starred = favourites.includes(id);
  const name = t(`tools.${id}.name`);
  const star = (
    <IconButton
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'warning' : 'muted'}
      label={t(starred ? 'common.unstar' : 'common.star', { name })}
      onPress={() =>
        changeSettings({ favouriteTools: starred ? favourites.filter((other) => other !== id) : [...favourites, id] })
      }
    />
  );
  return (
    <Tile
      title={name}
      detail={t(`tools.${id}.about`)}
      icon={icon}
      hue={hue}
      corner={star}
      onPress={() => router.navigate(`/tools/${id}`)}
    />
  );
}
