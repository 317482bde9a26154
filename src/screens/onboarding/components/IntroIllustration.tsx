import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ListCard } from '../../../components/common/Card';
import { CheckMark } from '../../../components/common/Checkbox';
import { ChildDot } from '../../../components/common/ChildDot';
import { GradientCard } from '../../../components/common/GradientCard';
import { Icon } from '../../../components/common/Icon';
import { KindIcon } from '../../../components/common/KindIcon';
import { ListRow } from '../../../components/common/ListRow';
import { Logo } from '../../../components/common/Logo';
import { CHILD_COLOURS, SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';

const ICON_SIZE = 24;
const SELECTED = <CheckMark shape="square" isChecked />;
const OPEN = <CheckMark shape="circle" isChecked={false} />;

const ROWS_BY_PANEL = {
  share: [
    {
      textKey: 'share.rows.email',
      leading: <Icon name="mail-outline" size={ICON_SIZE} colour="primary" />,
    },
    {
      textKey: 'share.rows.pdf',
      leading: (
        <Icon name="document-text-outline" size={ICON_SIZE} colour="primary" />
      ),
    },
    {
      textKey: 'share.rows.photo',
      leading: <Icon name="camera-outline" size={ICON_SIZE} colour="primary" />,
    },
  ],
  review: (['form', 'money', 'kit'] as const).map(kind => ({
    textKey: `review.rows.${kind}` as const,
    leading: <KindIcon kind={kind} size={ICON_SIZE} />,
    trailing: SELECTED,
  })),
  week: [
    {
      textKey: 'week.rows.overdue',
      colour: 'danger',
      leading: <ChildDot colour={CHILD_COLOURS.pink} size={12} />,
      trailing: OPEN,
    },
    {
      textKey: 'week.rows.today',
      leading: <ChildDot colour={CHILD_COLOURS.blue} size={12} />,
      trailing: <CheckMark shape="circle" isChecked />,
    },
    {
      textKey: 'week.rows.upcoming',
      leading: <ChildDot colour={CHILD_COLOURS.amber} size={12} />,
      trailing: OPEN,
    },
  ],
} as const;

export type IntroPanel = keyof typeof ROWS_BY_PANEL;

interface IntroIllustrationProps {
  panel: IntroPanel;
}

export function IntroIllustration({ panel }: IntroIllustrationProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <GradientCard style={styles.card}>
      <Logo />
      <AppText variant="title" colour="onHero" style={styles.name}>
        {t('common.appName')}
      </AppText>
      {!isLargeText && (
        <ListCard style={styles.rows}>
          {ROWS_BY_PANEL[panel].map(({ textKey, ...rowProps }) => (
            <ListRow
              key={textKey}
              title={t(`onboarding.${textKey}`)}
              {...rowProps}
            />
          ))}
        </ListCard>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, paddingTop: SPACING.xxl, marginTop: SPACING.md },
  name: { marginTop: SPACING.sm, textAlign: 'center' },
  rows: { marginTop: SPACING.xl },
});
