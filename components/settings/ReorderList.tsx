import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SPACE, TARGET } from '@/constants/tokens';
import { feel } from '@/context/feel';
import { reportError } from '@/context/notices';
import { useText } from '@/context/text';

import { IconButton } from '../Button';
import { useCardStyle } from '../Card';
import { frameStyles } from '../frame/frame-styles';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { RowBody, rowStyle } from '../ListRow';
import { Text } from '../Text';
import { Touch } from '../Touch';

export type ReorderRow = { id: string; title: string; detail: string };

type Props = {
  rows: ReorderRow[];
  hint: string;
  onOpen(id: string): void;
  onMove(id: string, index: number): Promise<void>;
};

/** A short list in the user's order, for a `Screen` with `scroll={false}`. Only it loads the gesture libraries. */
export function ReorderList({ rows, hint, onOpen, onMove }: Props): ReactNode {
  const t = useText();
  const cardStyle = useCardStyle();
  const scroller = useAnimatedRef<Animated.ScrollView>();

  const renderRow = ({ item: { id, title, detail }, index }: { item: ReorderRow; index: number }): ReactNode => (
    <Row gap="none" testID="reorder-row" style={cardStyle}>
      <Sortable.Handle>
        <View aria-hidden testID="drag-handle" style={styles.handle}>
          <Icon name="reorder-three-outline" size={24} tone="muted" />
        </View>
      </Sortable.Handle>
      <Touch label={`${title}, ${detail}`} onPress={() => onOpen(id)} style={[rowStyle, styles.words]}>
        <RowBody title={title} detail={detail} />
      </Touch>
      <IconButton
        icon="arrow-up"
        label={t('settings.moveUp', { name: title })}
        disabled={index === 0}
        repeatable
        onPress={() => onMove(id, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('settings.moveDown', { name: title })}
        disabled={index === rows.length - 1}
        repeatable
        onPress={() => onMove(id, index + 1)}
      />
    </Row>
  );

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scroller} contentContainerStyle={frameStyles.content}>
        <Text type="small" tone="muted">
          {hint}
        </Text>
        <Sortable.Grid
          data={rows}
          renderItem={renderRow}
          rowGap={SPACE.sm}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          overDrag="vertical"
          scrollableRef={scroller}
          onDragStart={() => feel('choose')}
          onDragEnd={({ key, toIndex }) => void onMove(key, toIndex).catch(reportError)}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  handle: { width: TARGET, height: 64, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, paddingHorizontal: 0 },
});
