import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getChildRowProps } from '../../../components/common/childRow';
import { ListRow } from '../../../components/common/ListRow';
import { useAppState, useToday } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { formatRelativeDate, joinDetails } from '../../../i18n/format';
import type { IsoDate } from '../../../types/dates';

// These rows change the context from which the drafts are guessed.

export const FamilyRow = memo(function FamilyRowContent() {
  const { t } = useTranslation();
  const children = useAppState(state => state.children);
  const { chooseOne } = useDialogs();
  const openEditor = useOpenEditor();

  async function chooseChild() {
    const params = await chooseOne<{ childId?: string }>({
      title: t('review.children.fix'),
      message: t('review.children.fixHint'),
      options: [
        ...children.map(child => ({
          value: { childId: child.id },
          ...getChildRowProps(child),
          subtitle:
            joinDetails([child.yearGroup, child.className]) ||
            t('review.children.noYear'),
        })),
        {
          value: {},
          title: t('family.child.add'),
          icon: 'add-circle-outline',
          colour: 'primary',
        },
      ],
    });
    if (params) {
      openEditor('ChildEditor', params);
    }
  }

  return (
    <ListRow
      title={t('review.children.fix')}
      icon="people-outline"
      onPress={chooseChild}
    />
  );
});

interface SentDateRowProps {
  /** `null` means today. */
  sentDate: IsoDate | null;
  onChange(sentDate: IsoDate): void;
}

export const SentDateRow = memo(function SentDateRowContent({
  sentDate,
  onChange,
}: SentDateRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { pickDate } = useDialogs();

  async function pickSentDate() {
    const date = await pickDate(t('review.sentDate.title'), sentDate ?? today);
    if (date) {
      onChange(date);
    }
  }

  return (
    <ListRow
      title={t('review.sentDate.title')}
      subtitle={t('review.sentDate.hint')}
      value={formatRelativeDate(sentDate ?? today, today)}
      icon="mail-outline"
      onPress={pickSentDate}
    />
  );
});
