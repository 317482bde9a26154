import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ControlledTextField } from '../../../components/forms/ControlledTextField';
import { type Deletion, EditorScreen } from './EditorScreen';

interface NameEditorScreenProps {
  title: string;
  initialName: string;
  nameSchema: z.ZodType<string, string>;
  hint?: string;
  onSave(name: string): Promise<unknown>;
  deletion?: Deletion;
}

/** An editor whose only field is a name. */
export function NameEditorScreen({
  initialName,
  nameSchema,
  hint,
  onSave,
  ...screenProps
}: NameEditorScreenProps) {
  const { t } = useTranslation();
  const form = useForm<{ name: string }>({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });

  return (
    <EditorScreen
      {...screenProps}
      form={form}
      onSave={({ name }) => onSave(name)}
    >
      <ControlledTextField
        control={form.control}
        name="name"
        label={t('family.name')}
        hint={hint}
        autoFocus={initialName === ''}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </EditorScreen>
  );
}
