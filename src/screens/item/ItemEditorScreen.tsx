import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingCards } from '../../components/animations/LoadingCards';
import { LoadError } from '../../components/common/LoadError';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useCore } from '../../hooks/useCore';
import type { ScreenProps } from '../../types/navigation';
import { ItemForm } from './components/ItemForm';
import type { ItemFormOptions } from './hooks/useItemForm';

interface ExistingItemEditorProps extends Omit<ItemFormOptions, 'item'> {
  itemId: string;
}

/** Loads the item once, so that later commits cannot reset what is typed. */
function ExistingItemEditor({ itemId, ...options }: ExistingItemEditorProps) {
  const { t } = useTranslation();
  const { items } = useCore();
  const result = useAsyncValue(
    useCallback(() => items.getItem(itemId), [items, itemId]),
  );

  if (result.status === 'loaded' && result.value) {
    return <ItemForm {...options} item={result.value} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('item.editor.editTitle')}
          leadingAction="close"
        />
      }
    >
      {result.status === 'loading' ? (
        <LoadingCards />
      ) : (
        <LoadError onRetry={result.reload} />
      )}
    </Screen>
  );
}

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>) {
  const { itemId, ...options } = route.params;
  return itemId === undefined ? (
    <ItemForm {...options} item={null} />
  ) : (
    <ExistingItemEditor {...options} itemId={itemId} />
  );
}
