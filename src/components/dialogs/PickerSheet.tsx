import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateTimePickerProps } from '../../services/views';
import { Button } from '../common/Button';
import { BottomSheet } from './BottomSheet';

interface PickerSheetProps extends DateTimePickerProps {
  renderPicker(value: string, setValue: (value: string) => void): ReactNode;
}

/** Presents an inline date or time picker in a sheet with a Done button. */
export function PickerSheet({
  title,
  initialValue,
  onConfirm,
  onCancel,
  renderPicker,
}: PickerSheetProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={value === ''}
          onPress={() => onConfirm(value)}
        />
      }
    >
      <View style={styles.picker}>{renderPicker(value, setValue)}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
