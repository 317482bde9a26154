import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { type Palette, RADIUS, SPACING } from '../../../constants/theme';
import { useCore } from '../../../hooks/useCore';
import { useThemedStyles } from '../../../hooks/useTheme';
import type { LoadedLetter } from '../../../types/reading';
import { LetterPhotos } from './LetterPhotos';
import { LetterText } from './LetterText';

interface LetterViewProps {
  letter: LoadedLetter;
}

/** Shows a PDF's pages or a set of photos, and the text of any other letter. */
export function LetterView({ letter: { files, document } }: LetterViewProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { PdfViewer } = useCore().services.views;
  const pdf =
    files.length === 1 && files[0]?.format === 'pdf' ? files[0] : null;
  const hasPages = pdf !== null || files.every(file => file.format === 'image');
  const [isText, setIsText] = useState(!hasPages);
  const showText = () => setIsText(true);

  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {isText && <LetterText blocks={document.blocks} />}
        {!isText && pdf && <PdfViewer path={pdf.path} onError={showText} />}
        {!isText && !pdf && <LetterPhotos files={files} onError={showText} />}
      </View>
      {hasPages && (
        <Button
          variant="plain"
          label={t(
            isText ? 'review.letter.showPages' : 'review.letter.showText',
          )}
          onPress={() => setIsText(!isText)}
        />
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      flex: 1,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    frame: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
    },
  });
