import { type ComponentType, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { PdfProps } from 'react-native-pdf';
import type { PdfViewerProps } from '../views';
import { toFileUri } from './files';

const FIT_WIDTH = 0;

export function createPhonePdfViewer(Pdf: ComponentType<PdfProps>) {
  return function PdfViewer({ path, onError }: PdfViewerProps) {
    const source = useMemo(() => ({ uri: toFileUri(path) }), [path]);
    return (
      <Pdf
        source={source}
        fitPolicy={FIT_WIDTH}
        onError={() => onError()}
        style={styles.pages}
      />
    );
  };
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
});
