import { useTranslation } from 'react-i18next';
import { ChildDot } from '../../../components/common/ChildDot';
import { Chip, ChipScroller } from '../../../components/common/Chip';
import { useAppState } from '../../../hooks/useCore';
import { useWeekActions } from '../hooks/useWeekActions';

export function ChildFilter() {
  const { t } = useTranslation();
  const children = useAppState(state => state.children);
  const childFilterId = useAppState(state => state.childFilterId);
  const { filterByChild } = useWeekActions();

  return (
    <ChipScroller role="radiogroup" aria-label={t('week.childFilter')}>
      <Chip
        label={t('week.allChildren')}
        isSelected={childFilterId === null}
        onPress={() => filterByChild(null)}
      />
      {children.map(({ id, name, colour }) => (
        <Chip
          key={id}
          label={name}
          leading={<ChildDot colour={colour} />}
          isSelected={childFilterId === id}
          onPress={() => filterByChild(id)}
        />
      ))}
    </ChipScroller>
  );
}
