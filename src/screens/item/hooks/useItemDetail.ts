import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useCore } from '../../../hooks/useCore';
import { useCoreQuery } from '../../../hooks/useCoreQuery';

/** Keeps an item and its import loaded, and closes the screen if it is deleted. */
export function useItemDetail(itemId: string) {
  const { items, imports } = useCore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  const result = useCoreQuery(
    useCallback(async () => {
      const item = await items.getItem(itemId);
      const importRecord = item?.importId
        ? await imports.getImport(item.importId)
        : null;
      return { itemId, item, importRecord };
    }, [items, imports, itemId]),
  );

  // After `itemId` changes, `result` briefly holds the previous id's value.
  const isDeleted =
    result.status === 'loaded' &&
    result.value.itemId === itemId &&
    result.value.item === null;
  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return result;
}
