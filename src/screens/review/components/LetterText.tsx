import { FlatList, StyleSheet } from 'react-native';
import { LinkedText } from '../../../components/common/LinkedText';
import { SPACING } from '../../../constants/theme';
import { type Block, getBlockText } from '../../../reading/document';

interface LetterTextProps {
  blocks: Block[];
}

function renderBlock({ item: block }: { item: Block }) {
  const bullet = block.type === 'listItem' ? '• ' : '';
  return (
    <LinkedText
      selectable
      variant={block.type === 'heading' ? 'subheading' : 'body'}
      text={bullet + getBlockText(block)}
    />
  );
}

export function LetterText({ blocks }: LetterTextProps) {
  return (
    <FlatList
      data={blocks}
      renderItem={renderBlock}
      initialNumToRender={20}
      // On Android, text that clipping has detached can no longer be selected.
      removeClippedSubviews={false}
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
