import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ChildDot } from '../../../components/common/ChildDot';
import { Chip, ChipScroller } from '../../../components/common/Chip';
import { useAppState } from '../../../hooks/useCore';

interface ChildrenForAllProps {
  /** Empty while each draft keeps its guessed children. */
  selectedIds: string[];
  onChange(childIds: string[]): void;
}

/** Overrides the children of every draft. */
export const ChildrenForAll = memo(function ChildrenForAllContent({
  selectedIds,
  onChange,
}: ChildrenForAllProps) {
  const { t } = useTranslation();
  const children = useAppState(state => state.children);

  const toggleChild = (childId: string) =>
    onChange(
      selectedIds.includes(childId)
        ? selectedIds.filter(id => id !== childId)
        : [...selectedIds, childId],
    );

  return (
    <ChipScroller>
      <AppText aria-hidden variant="label" colour="textSecondary">
        {t('review.children.forAll')}
      </AppText>
      {children.map(({ id, name, colour }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          accessibilityLabel={t('review.children.forAllLabel', { name })}
          leading={<ChildDot colour={colour} />}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleChild(id)}
        />
      ))}
    </ChipScroller>
  );
});
