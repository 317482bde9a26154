import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRunCommand } from '../../../hooks/useRunCommand';

type Command = () => Promise<unknown>;

export interface Deletion {
  name: string;
  /** Asks the user, and resolves to the command to run unless they cancel. */
  requestCommand(): Promise<Command | undefined>;
}

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  saveLabel?: string;
  onSave(values: Values): Promise<unknown>;
  deletion?: Deletion;
  children: ReactNode;
}

/** A form screen that closes after a successful save or delete. */
export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  saveLabel,
  onSave,
  deletion,
  children,
}: EditorScreenProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runCommand } = useRunCommand();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty);

  async function runAndClose(command: Command | undefined) {
    // A screen that is animating closed can still receive a second tap.
    if (command && navigation.isFocused() && (await runCommand(command)).ok) {
      disableDiscardGuard();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={title} leadingAction="close" />}
      footer={
        <Button
          label={saveLabel ?? t('common.save')}
          isBusy={isSubmitting}
          onPress={form.handleSubmit(values =>
            runAndClose(() => onSave(values)),
          )}
        />
      }
    >
      {children}
      {deletion && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={t('family.deleteNamed', { name: deletion.name })}
          onPress={async () => runAndClose(await deletion.requestCommand())}
        />
      )}
    </Screen>
  );
}
