import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { currentNotation, useCalculator, useCalculatorStyle } from '@/context/fraction';
import { showToast } from '@/context/notices';
import { useText } from '@/context/text';
import { lengthOf } from '@/lib/domain/fraction/quantity';
import { readoutOf } from '@/lib/domain/fraction/readout';
import { otherForms, roundingOf, spellOperand } from '@/lib/domain/fraction/spelling';
import type { TextKey } from '@/lib/i18n/text';
import { copyText } from '@/lib/platform/clipboard';

import { GradientPanel } from '../ResultCard';
import { Touch } from '../Touch';
import { PanelText } from './PanelText';
import { Tape } from './Tape';

type Room = { width: number; height: number };

const ROOMY_HEIGHT = 220;
const LINES_HEIGHT = 68;
/** Of the font size: the widest that a figure's characters are on average. */
const CHARACTER_WIDTH = 0.6;

function Reading({ width, height }: Room): ReactNode {
  const t = useText();
  const state = useCalculator();
  const style = useCalculatorStyle();
  const { expression, figure, implied, preview, value } = readoutOf(state, style, currentNotation());
  const rounding = value && roundingOf(value, style);
  const note = rounding && t(`fraction.rounded.${rounding.side}`, { by: rounding.by });

  const roomy = height >= ROOMY_HEIGHT;
  const tapeHeight = Math.min(56, Math.round(height / 4.6));
  const tallest = Math.min(64, (height - tapeHeight - LINES_HEIGHT) / 1.2);
  const widest = (width - 2 * SPACE.lg) / ((figure + implied).length * CHARACTER_WIDTH);
  const figureSize = { fontSize: Math.floor(Math.min(tallest, widest)), lineHeight: Math.floor(tallest * 1.15) };

  async function copy(): Promise<void> {
    await copyText(figure + implied);
    showToast({ message: t('common.copied') });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.lines, roomy && styles.roomy]}>
        <View style={styles.line}>
          {state.memory && (
            <PanelText type="caption" tone="onAccent" testID="memory" style={styles.memory}>
              {t('fraction.memory', { value: spellOperand(state.memory, style) })}
            </PanelText>
          )}
          <PanelText type={roomy ? 'title' : 'control'} tone="onAccent" align="right" grow testID="expression">
            {expression}
          </PanelText>
        </View>
        <Touch label={t('fraction.copy', { figure: figure + implied })} onPress={copy} style={styles.figure}>
          <PanelText
            type="figure"
            tone="onAccent"
            align="right"
            aria-live="polite"
            allowFontScaling={false}
            testID="figure"
            style={figureSize}
          >
            {figure}
            <NativeText style={styles.implied}>{implied}</NativeText>
          </PanelText>
        </Touch>
        <View style={styles.below}>
          {state.fault ? (
            <PanelText type="control" tone="onAccent" align="right" role="alert" numberOfLines={2}>
              {t(state.fault as TextKey)}
            </PanelText>
          ) : (
            <>
              <View style={styles.line}>
                <PanelText type={roomy ? 'title' : 'control'} tone="onAccent" testID="preview" style={styles.preview}>
                  {preview}
                </PanelText>
                <PanelText type="small" tone="onAccent" align="right" grow testID="other-forms">
                  {value && otherForms(value, style).join(' · ')}
                </PanelText>
              </View>
              <PanelText type="caption" tone="onAccent" align="right" testID="rounding">
                {note}
              </PanelText>
            </>
          )}
        </View>
      </View>
      <Tape size={lengthOf(value)} style={style} width={width} height={tapeHeight} />
    </View>
  );
}

/** Its size comes from the screen alone, never from what it shows. */
export const Display = memo(function Display(): ReactNode {
  const screen = useWindowDimensions();
  const [room, setRoom] = useState<Room>({ width: screen.width, height: screen.height / 3 });
  return (
    <GradientPanel
      style={styles.panel}
      // A screen that is covered measures nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setRoom(layout)}
    >
      <Reading width={room.width} height={room.height} />
    </GradientPanel>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 2, padding: 0, overflow: 'hidden' },
  lines: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: SPACE.lg },
  roomy: { paddingBottom: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: 20 },
  memory: { maxWidth: '40%' },
  figure: { justifyContent: 'center' },
  implied: { color: 'rgba(255,255,255,0.72)' },
  below: { height: 42 },
  preview: { flexShrink: 0 },
});
