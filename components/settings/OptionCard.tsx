import type { ReactNode } from 'react';

import { feel } from '@/context/feel';
import { useTheme } from '@/context/theme';

import { useCardStyle } from '../Card';
import { Icon } from '../Icon';
import { RowBody, rowStyle, type RowContent } from '../ListRow';
import { Touch } from '../Touch';

type Props = RowContent & { selected: boolean; onPress(): unknown };

/** One of several choices, with room to say what it means. */
export function OptionCard({ selected, onPress, ...content }: Props): ReactNode {
  const { accent } = useTheme();
  function choose(): unknown {
    feel('choose');
    return onPress();
  }
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      label={[content.title, content.detail].filter(Boolean).join(', ')}
      onPress={choose}
      repeatable
      style={[useCardStyle(), rowStyle, selected && { backgroundColor: accent.tint, borderColor: accent.ink }]}
    >
      <RowBody {...content} hue={selected ? undefined : 'slate'} />
      <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} size={22} tone={selected ? 'accent' : 'muted'} />
    </Touch>
  );
}
