import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { BottomSheet, type SheetText } from './BottomSheet';

export interface ConfirmRequest extends SheetText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends ConfirmRequest {
  onClose(isConfirmed?: true): void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
  ...text
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...text}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={onClose}
          />
        </>
      }
    />
  );
}
