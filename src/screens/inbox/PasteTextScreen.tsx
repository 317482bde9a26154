import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/common/Button';
import { ControlledTextField } from '../../components/forms/ControlledTextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MAX_IMPORT_CHARACTERS } from '../../constants/limits';
import { useCore } from '../../hooks/useCore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRunCommand } from '../../hooks/useRunCommand';
import type { ValidationCode } from '../../planner/validation';
import type { ScreenProps } from '../../types/navigation';

const formSchema = z.object({
  text: z
    .string()
    .regex(/\S/, 'required' satisfies ValidationCode)
    .max(MAX_IMPORT_CHARACTERS, 'tooLong' satisfies ValidationCode),
});

export function PasteTextScreen({ navigation }: ScreenProps<'PasteText'>) {
  const { t } = useTranslation();
  const { imports } = useCore();
  const { runCommand } = useRunCommand();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '' },
  });
  const disableGuard = useDiscardGuard(formState.isDirty);

  const submitText = handleSubmit(async ({ text }) => {
    const result = await runCommand(
      () => imports.importText(text),
      t('inbox.importFailed'),
    );
    if (result.ok) {
      disableGuard();
      navigation.replace('Review', { shareId: result.value });
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader title={t('inbox.sources.text')} leadingAction="close" />
      }
      footer={
        <Button
          label={t('inbox.paste.read')}
          isBusy={formState.isSubmitting}
          onPress={submitText}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="text"
        label={t('inbox.paste.label')}
        placeholder={t('inbox.paste.placeholder')}
        hint={t('inbox.paste.hint')}
        multiline
        scrollEnabled
        autoFocus
        autoCorrect={false}
        style={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 220 } });
