import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingCards } from '../../components/animations/LoadingCards';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListSection } from '../../components/common/ListSection';
import { LoadError } from '../../components/common/LoadError';
import { PrivacyLine } from '../../components/common/PrivacyLine';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useCalendarActions } from '../../hooks/useCalendarActions';
import { useCore } from '../../hooks/useCore';
import { useCoreQuery } from '../../hooks/useCoreQuery';
import { useRunCommand } from '../../hooks/useRunCommand';
import { isOpen } from '../../planner/week';
import type { ScreenProps } from '../../types/navigation';
import { ItemRow } from '../item/components/ItemRow';
import { useItemActions } from '../item/hooks/useItemActions';
import { LetterRow } from './components/LetterRow';

export function ImportDetailScreen({ route }: ScreenProps<'ImportDetail'>) {
  const { t } = useTranslation();
  const { importId } = route.params;
  const { imports } = useCore();
  const actions = useItemActions();
  const { addItemsToCalendar } = useCalendarActions();
  const { requireWriteAccess } = useRunCommand();
  const detail = useCoreQuery(
    useCallback(
      () =>
        Promise.all([
          imports.getImport(importId),
          imports.listImportItems(importId),
        ]),
      [imports, importId],
    ),
  );
  const [record, items = []] = detail.status === 'loaded' ? detail.value : [];

  return (
    <Screen
      header={<ScreenHeader title={t('inbox.detail.title')} />}
      footer={
        items.some(isOpen) && (
          <Button
            label={t('item.actions.addToCalendar')}
            icon="calendar-outline"
            onPress={() =>
              requireWriteAccess() && addItemsToCalendar(items, 'series')
            }
          />
        )
      }
    >
      {detail.status === 'loading' && <LoadingCards />}
      {detail.status === 'failed' && <LoadError onRetry={detail.reload} />}
      {record && (
        <>
          <ListCard>
            <LetterRow {...record} />
          </ListCard>
          <PrivacyLine text={t('inbox.detail.deleted')} />
        </>
      )}
      <ListSection title={t('inbox.detail.items')}>
        {items.map(item => (
          <ItemRow key={item.id} item={item} actions={actions} hasDate />
        ))}
      </ListSection>
      {detail.status === 'loaded' && items.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          message={t('inbox.detail.empty')}
        />
      )}
    </Screen>
  );
}
