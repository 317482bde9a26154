import { useTranslation } from 'react-i18next';
import { LoadingCards } from '../../components/animations/LoadingCards';
import { Card } from '../../components/common/Card';
import { LinkedText } from '../../components/common/LinkedText';
import { ListSection } from '../../components/common/ListSection';
import { LoadError } from '../../components/common/LoadError';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../types/navigation';
import { ItemActionList } from './components/ItemActionList';
import { ItemFieldsCard } from './components/ItemFieldsCard';
import { SourceSection } from './components/SourceSection';
import { useItemActions } from './hooks/useItemActions';
import { useItemDetail } from './hooks/useItemDetail';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const { t } = useTranslation();
  const { runAction } = useItemActions();
  const result = useItemDetail(route.params.itemId);
  const detail = result.status === 'loaded' ? result.value : null;
  const item = detail?.item;

  return (
    <Screen header={<ScreenHeader title={t('item.detail.title')} />}>
      {result.status === 'loading' && <LoadingCards />}
      {result.status === 'failed' && <LoadError onRetry={result.reload} />}
      {item && (
        <>
          <ItemFieldsCard item={item} />
          {item.notes !== null && (
            <>
              <SectionHeader title={t('item.fields.notes')} />
              <Card>
                <LinkedText selectable text={item.notes} />
              </Card>
            </>
          )}
          <SourceSection
            importRecord={detail.importRecord}
            snippet={item.sourceSnippet}
          />
          <ListSection title={t('item.detail.actions')}>
            <ItemActionList
              item={item}
              onSelect={action => runAction(action, item)}
            />
          </ListSection>
        </>
      )}
    </Screen>
  );
}
