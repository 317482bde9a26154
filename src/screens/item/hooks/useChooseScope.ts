import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../hooks/useDialogs';
import type { SeriesScope } from '../../../store/commandTypes';
import type { Item } from '../../../types/items';

/**
 * Returns a function that asks "this one" or "this and future". It resolves at
 * once for a one-off item, and to `undefined` if the user dismisses it.
 */
export function useChooseScope() {
  const { t } = useTranslation();
  const { chooseOne } = useDialogs();

  return useCallback(
    async (
      item: Item,
      operation: 'change' | 'delete',
    ): Promise<SeriesScope | undefined> => {
      if (item.seriesId === null) {
        return 'occurrence';
      }
      const colour = operation === 'delete' ? 'danger' : 'text';
      return chooseOne<SeriesScope>({
        title: t(`item.scope.${operation}Title`),
        message: t('item.scope.message', { title: item.title }),
        options: [
          {
            value: 'occurrence',
            title: t('item.scope.occurrence'),
            icon: 'today-outline',
            colour,
          },
          {
            value: 'future',
            title: t('item.scope.future'),
            icon: 'repeat',
            colour,
          },
        ],
      });
    },
    [chooseOne, t],
  );
}
