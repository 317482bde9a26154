import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { useAppState } from '../../../hooks/useCore';

export function SeriesSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useAppState(state => state.children);
  const series = useAppState(state => state.series);

  return (
    <ListSection title={t('family.repeatingJobs')}>
      {children.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="repeat"
          title={t('family.repeatingJobsOf', { name })}
          value={t('family.repeatingJobCount', {
            count: series.filter(({ template }) => template.childId === id)
              .length,
          })}
          hasChevron
          onPress={() => navigation.navigate('SeriesList', { childId: id })}
        />
      ))}
    </ListSection>
  );
}
