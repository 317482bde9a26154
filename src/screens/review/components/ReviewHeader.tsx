import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PrivacyLine } from '../../../components/common/PrivacyLine';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { SPACING } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/format';
import { formatShareName } from '../../../i18n/formatShare';
import type { IncomingShare } from '../../../services/incomingShares';

export type ReviewTab = 'found' | 'letter';

interface ReviewHeaderProps {
  share: IncomingShare;
  draftCount: number;
  selectedTab: ReviewTab;
  onSelectTab(tab: ReviewTab): void;
}

export const ReviewHeader = memo(function ReviewHeaderContent({
  share,
  draftCount,
  selectedTab,
  onSelectTab,
}: ReviewHeaderProps) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('review.title')} />
      <View style={styles.subheader}>
        <PrivacyLine
          numberOfLines={1}
          text={joinDetails([formatShareName(share), t('review.readOnPhone')])}
        />
        <SegmentedControl
          options={[
            {
              value: 'found',
              label: t('review.foundTab', { count: draftCount }),
            },
            { value: 'letter', label: t('review.letterTab') },
          ]}
          selectedValue={selectedTab}
          onSelect={onSelectTab}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  subheader: {
    gap: SPACING.md,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
