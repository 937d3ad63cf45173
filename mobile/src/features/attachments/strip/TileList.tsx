import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../../theme/tokens';
import type { Attachment } from '../attachmentsRepository';
import { AttachmentTile } from './AttachmentTile';

const INITIAL_TILE_COUNT = 6;
/** In viewport widths: the visible tiles and half a viewport on each side. */
const RENDER_WINDOW_SIZE = 2;

interface TileListProps {
  attachments: Attachment[];
  onOpenMenu: (attachment: Attachment) => void;
}

export function TileList({ attachments, onOpenMenu }: TileListProps): ReactElement {
  const listRef = useRef<FlatList<Attachment>>(null);
  const isMotionReduced = useReducedMotion();
  const newestCreatedAt = attachments.at(-1)?.createdAt ?? '';
  const revealedCreatedAt = useRef(newestCreatedAt);

  function revealNewTile(contentWidth: number): void {
    if (newestCreatedAt <= revealedCreatedAt.current) return;
    revealedCreatedAt.current = newestCreatedAt;
    listRef.current?.scrollToOffset({ offset: contentWidth, animated: !isMotionReduced });
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={attachments}
      renderItem={({ item }) => <AttachmentTile attachment={item} onOpenMenu={onOpenMenu} />}
      initialNumToRender={INITIAL_TILE_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onContentSizeChange={revealNewTile}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, paddingRight: spacing.lg },
});
