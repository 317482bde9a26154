import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useAsyncValue } from '../../../hooks/useAsyncValue';
import { useCore } from '../../../hooks/useCore';
import type { LocalFile } from '../../../services/files';

const A4_ASPECT_RATIO = 210 / 297;

interface PhotoProps {
  path: string;
  label: string;
  onError(): void;
}

function loadAspectRatio(uri: string): Promise<number> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve(width / height), reject),
  );
}

function Photo({ path, label, onError }: PhotoProps) {
  const { files } = useCore().services;
  const photo = useAsyncValue(
    useCallback(async () => {
      const uri = await files.getUri(path);
      return { uri, aspectRatio: await loadAspectRatio(uri) };
    }, [files, path]),
  );
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    if (photo.status === 'failed') {
      handleError();
    }
  }, [photo.status]);

  if (photo.status !== 'loaded') {
    return <View style={styles.placeholder} />;
  }
  const { uri, aspectRatio } = photo.value;
  return (
    <Image
      accessible
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      // Decodes a camera photo at the view's size on Android.
      resizeMethod="resize"
      style={[styles.photo, { aspectRatio }]}
    />
  );
}

interface LetterPhotosProps {
  files: LocalFile[];
  onError(): void;
}

export function LetterPhotos({ files, onError }: LetterPhotosProps) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={files}
      renderItem={({ item, index }) => (
        <Photo
          path={item.path}
          label={t('review.letter.page', { number: index + 1 })}
          onError={onError}
        />
      )}
      initialNumToRender={2}
      windowSize={3}
      maximumZoomScale={3}
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  photo: { width: '100%' },
  placeholder: { aspectRatio: A4_ASPECT_RATIO },
});
