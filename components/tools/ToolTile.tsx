import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import type { Tool } from '@/constants/tools';
import { changeSettings, useSetting } from '@/context/settings';
import { useText } from '@/context/text';

import { StarButton } from '../StarButton';
import { Tile } from '../Tile';

export const ToolTile = memo(function ToolTile({ tool: { id, icon, hue } }: { tool: Tool }): ReactNode {
  const t = useText();
  const favourites = useSetting('favouriteTools');
  const name = t(`tools.${id}.name`);
  const star = (
    <StarButton
      name={name}
      value={favourites.includes(id)}
      onChange={(starred) =>
        changeSettings({ favouriteTools: starred ? [...favourites, id] : favourites.filter((other) => other !== id) })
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
});
