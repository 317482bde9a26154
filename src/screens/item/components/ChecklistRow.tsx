import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Checkbox } from '../../../components/common/Checkbox';
import { KindTile } from '../../../components/common/KindIcon';
import { Touchable } from '../../../components/common/Touchable';
import { DISABLED_OPACITY, SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { ItemKind } from '../../../types/items';
import { compactDetails, DetailLine, type Details } from './DetailLine';
import { ICON_BY_ACTION } from './ItemActionList';
import { SwipeableRow } from './SwipeableRow';

/**
 * An overdue row shows its check mark for this long before it is removed, so
 * that a double tap cannot complete the row that takes its position.
 */
const REMOVAL_DELAY_MS = 300;

interface ChecklistRowProps {
  title: string;
  kind: ItemKind;
  state: 'open' | 'overdue' | 'projected' | 'done';
  details: Details;
  /** Decorative content before the checkbox, and its text for screen readers. */
  trailing?: ReactNode;
  trailingLabel?: string;
  isExpanded?: boolean;
  onPress(): void;
  onLongPress(): void;
  onToggle(): Promise<void>;
  onReschedule?(): void;
}

/** A row that can be tapped, held, swiped and checked. */
export function ChecklistRow({
  title,
  kind,
  state,
  details,
  trailing,
  trailingLabel,
  isExpanded,
  onPress,
  onLongPress,
  onToggle,
  onReschedule,
}: ChecklistRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // Shown from the tap until the command settles, so that the row responds at once.
  const [pendingChecked, setPendingChecked] = useState<boolean | null>(null);
  const isChecked = pendingChecked ?? state === 'done';
  const isMuted = isChecked || state === 'projected';

  async function toggleRow() {
    if (pendingChecked !== null) {
      return;
    }
    setPendingChecked(!isChecked);
    if (state === 'overdue') {
      await new Promise<void>(resolve => setTimeout(resolve, REMOVAL_DELAY_MS));
    }
    await onToggle();
    setPendingChecked(null);
  }

  const createAction = (
    name: 'complete' | 'reopen' | 'reschedule',
    onTrigger: () => void,
  ) => ({
    name,
    label: t(`item.actions.${name}`),
    icon: ICON_BY_ACTION[name],
    onTrigger,
  });
  const toggleAction = createAction(
    state === 'done' ? 'reopen' : 'complete',
    toggleRow,
  );
  const rescheduleAction =
    onReschedule && createAction('reschedule', onReschedule);
  const accessibilityActions = [
    toggleAction,
    ...(rescheduleAction ? [rescheduleAction] : []),
    {
      name: 'longpress',
      label: t('week.row.allActions'),
      onTrigger: onLongPress,
    },
  ];
  const labelParts = [
    title,
    t(`common.kinds.${kind}`),
    ...compactDetails(details).map(detail => detail.text),
    trailingLabel,
    state === 'projected' && t('week.row.projected'),
  ];

  return (
    <SwipeableRow
      leadingAction={toggleAction}
      trailingAction={rescheduleAction}
    >
      {isSwiping => (
        <View style={styles.row}>
          <Touchable
            aria-label={labelParts.filter(Boolean).join(', ')}
            aria-expanded={isExpanded}
            accessibilityActions={accessibilityActions.map(
              ({ name, label }) => ({
                name,
                label,
              }),
            )}
            onAccessibilityAction={({ nativeEvent }) =>
              accessibilityActions
                .find(({ name }) => name === nativeEvent.actionName)
                ?.onTrigger()
            }
            disabled={isSwiping}
            onPress={onPress}
            onLongPress={onLongPress}
            style={styles.body}
          >
            {!isLargeText && (
              <View style={[styles.tile, isMuted && styles.mutedTile]}>
                <KindTile kind={kind} />
              </View>
            )}
            <View style={styles.text}>
              <AppText
                variant={isMuted ? 'body' : 'bodyStrong'}
                colour={isMuted ? 'textSecondary' : 'text'}
                numberOfLines={3}
                style={isChecked && styles.checkedTitle}
              >
                {title}
              </AppText>
              <DetailLine details={details} />
            </View>
            {trailing}
          </Touchable>
          <Checkbox
            shape="circle"
            label={title}
            isChecked={isChecked}
            onToggle={() => !isSwiping && toggleRow()}
          />
        </View>
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.xs },
  body: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  tile: { marginRight: SPACING.md },
  text: { flex: 1, marginRight: SPACING.xs },
  mutedTile: { opacity: DISABLED_OPACITY },
  checkedTitle: { textDecorationLine: 'line-through' },
});
