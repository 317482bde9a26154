import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { KindTile } from '../../components/common/KindIcon';
import { ListRow } from '../../components/common/ListRow';
import { ListSection } from '../../components/common/ListSection';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppState, useLocale, useToday } from '../../hooks/useCore';
import {
  formatDate,
  formatMoney,
  formatRecurrence,
  joinDetails,
} from '../../i18n/format';
import type { SeriesSummary } from '../../types/items';
import type { ScreenProps } from '../../types/navigation';
import { useSeriesActions } from './hooks/useSeriesActions';

export function SeriesListScreen({ route }: ScreenProps<'SeriesList'>) {
  const { t } = useTranslation();
  const today = useToday();
  const locale = useLocale();
  const { childId } = route.params;
  const { addSeries, openSeriesActions } = useSeriesActions();
  const childName = useAppState(
    state => state.children.find(({ id }) => id === childId)?.name ?? '',
  );
  const seriesList = useAppState(state => state.series).filter(
    ({ template }) => template.childId === childId,
  );

  function describeSeries({ template, recurrence, nextDate }: SeriesSummary) {
    const details = joinDetails([
      t('item.repeat.nextDates', { dates: formatDate(nextDate, today) }),
      template.amount && formatMoney(template.amount, locale),
    ]);
    return `${formatRecurrence(recurrence, today)}\n${details}`;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('item.series.title')} />}
      footer={
        <Button
          label={t('item.series.add')}
          icon="add"
          onPress={() => addSeries(childId)}
        />
      }
    >
      {seriesList.length === 0 && (
        <EmptyState
          icon="repeat"
          title={t('item.series.emptyTitle', { name: childName })}
          message={t('item.series.emptyMessage')}
        />
      )}
      <ListSection title={childName}>
        {seriesList.map(series => (
          <ListRow
            key={series.id}
            title={series.template.title}
            subtitle={describeSeries(series)}
            leading={<KindTile kind={series.template.kind} />}
            hasChevron
            onPress={() => openSeriesActions(series)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
