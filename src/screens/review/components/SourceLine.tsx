import { StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { type Palette, SPACING } from '../../../constants/theme';
import { useThemedStyles } from '../../../hooks/useTheme';
import { splitByHighlights } from '../../../planner/review/highlights';
import type { TextRange } from '../../../types/drafts';

interface SourceLineProps {
  text: string;
  highlights: TextRange[];
}

export function SourceLine({ text, highlights }: SourceLineProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.quote}>
      <AppText variant="detail" colour="textSecondary">
        {splitByHighlights(text, highlights).map((segment, index) => (
          <Text key={index} style={segment.isHighlighted && styles.highlight}>
            {segment.text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    quote: {
      paddingLeft: SPACING.sm,
      borderLeftWidth: 3,
      borderLeftColor: palette.line,
    },
    highlight: { color: palette.text, backgroundColor: palette.highlight },
  });
