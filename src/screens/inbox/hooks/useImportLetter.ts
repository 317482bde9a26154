import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_IMPORT_PAGES } from '../../../constants/limits';
import { useCore } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRunCommand } from '../../../hooks/useRunCommand';
import type { LocalFile } from '../../../services/files';

const SOURCES = [
  { value: 'camera', icon: 'camera-outline' },
  { value: 'photos', icon: 'images-outline' },
  { value: 'file', icon: 'document-text-outline' },
  { value: 'text', icon: 'clipboard-outline' },
] as const;

const CAMERA_ACTIONS = [
  { value: 'read', icon: 'checkmark-circle-outline', colour: 'primary' },
  { value: 'addPage', icon: 'camera-outline' },
  { value: 'discard', icon: 'trash-outline', colour: 'danger' },
] as const;

/** Queues a letter from a chosen source. `IncomingShareListener` then opens it. */
export function useImportLetter() {
  const { t } = useTranslation();
  const { imports, services } = useCore();
  const { pickers, files } = services;
  const navigation = useNavigation();
  const { chooseOne } = useDialogs();
  const { runCommand } = useRunCommand();
  const [isImporting, setIsImporting] = useState(false);

  /** Dismissing the sheet keeps the pages: only "discard" deletes them. */
  async function photographPages(
    earlierPages: LocalFile[] = [],
  ): Promise<LocalFile[]> {
    const photo = await runCommand(
      () => pickers.takePhoto(),
      t('inbox.camera.failed'),
    );
    if (!photo.ok) {
      return earlierPages;
    }
    const pages = [...earlierPages, ...photo.value];
    if (pages.length === 0 || pages.length >= MAX_IMPORT_PAGES) {
      return pages;
    }
    const action = await chooseOne({
      title: t('inbox.camera.title', { count: pages.length }),
      options: CAMERA_ACTIONS.map(option => ({
        ...option,
        title: t(`inbox.camera.${option.value}`),
      })),
    });
    if (action === 'discard') {
      await Promise.all(pages.map(page => files.deleteFile(page.path)));
      return [];
    }
    return action === 'addPage' ? photographPages(pages) : pages;
  }

  const pickerBySource = {
    camera: () => photographPages(),
    photos: () => pickers.pickPhotos(),
    file: () => pickers.pickDocuments(),
  };

  async function importLetter() {
    const source = await chooseOne({
      title: t('inbox.importTitle'),
      options: SOURCES.map(option => ({
        ...option,
        title: t(`inbox.sources.${option.value}`),
        subtitle: t(`inbox.sources.${option.value}Hint`),
      })),
    });
    if (source === 'text') {
      navigation.navigate('PasteText');
    } else if (source) {
      setIsImporting(true);
      await runCommand(async () => {
        const pickedFiles = await pickerBySource[source]();
        if (pickedFiles.length > 0) {
          await imports.importFiles(pickedFiles);
        }
      }, t('inbox.importFailed'));
      setIsImporting(false);
    }
  }

  return { importLetter, isImporting };
}
