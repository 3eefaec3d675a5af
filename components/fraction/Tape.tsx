import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { FONT } from '@/constants/tokens';
import { tapeAround } from '@/lib/domain/fraction/tape';
import type { SizeStyle } from '@/lib/domain/numbers/format-size';
import { millimetres, type Size } from '@/lib/domain/numbers/size';

// A tape measure is the same colour in any light.
const BLADE = '#FACC15';
const INK = '#1C1917';
const MARK = '#C81E1E';

const TICK_GAP = 9;
const LABEL_HEIGHT = 15;
const HOOK = millimetres(0);

type Props = { size: Size | null; style: SizeStyle; width: number; height: number };

/** The stretch of a tape measure around a size. What is no length, or is negative, gets no mark. */
export function Tape({ size, style, width, height }: Props): ReactNode {
  const marked = size?.gte(0) ? size : null;
  const middle = Math.round(width / 2);
  const ticks = tapeAround(marked ?? HOOK, style, middle / TICK_GAP + 2);
  const xOf = (offset: number): number => Math.round(middle + offset * TICK_GAP);
  const reach = height - LABEL_HEIGHT;
  const lines = ticks.map(({ offset, length }) => `M${xOf(offset)} 0v${Math.round(length * reach)}`).join('');
  return (
    <View aria-hidden testID="tape" style={{ height, backgroundColor: BLADE }}>
      <Svg width={width} height={height}>
        <Path d={lines} stroke={INK} strokeWidth={1.5} />
        {ticks
          .filter(({ label }) => label)
          .map(({ offset, label }, index) => (
            <SvgText
              key={index}
              x={xOf(offset)}
              y={height - 3}
              fill={INK}
              fontFamily={FONT.bold}
              fontSize={13}
              textAnchor="middle"
            >
              {label}
            </SvgText>
          ))}
        {marked && <Path d={`M${middle - 7} 0h14l-5.5 8V${reach}h-3V8z`} fill={MARK} />}
      </Svg>
    </View>
  );
}
