import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Undoable } from '../store/commandTypes';
import { ReadOnlyError, ValidationError } from '../store/errors';
import { useCore } from './useCore';
import { useToast } from './useToast';

type CommandResult<Value> = { ok: true; value: Value } | { ok: false };

/** Runs core commands and reports their outcome to the user. */
export function useRunCommand() {
  const { t } = useTranslation();
  const { store } = useCore();
  const navigation = useNavigation();
  const showToast = useToast();

  return useMemo(() => {
    /** Never rejects: opens the paywall or shows a failure toast instead. */
    async function runCommand<Value>(
      command: () => Promise<Value>,
      failureMessage: string = t('common.saveFailed'),
    ): Promise<CommandResult<Value>> {
      try {
        return { ok: true, value: await command() };
      } catch (error) {
        if (error instanceof ReadOnlyError) {
          navigation.navigate('Paywall');
        } else if (error instanceof ValidationError) {
          showToast({ message: t(`common.validation.${error.code}`) });
        } else {
          showToast({ message: failureMessage });
        }
        return { ok: false };
      }
    }

    /** As `runCommand`, then shows `message` with an Undo button. */
    async function runUndoableCommand<Value extends Undoable>(
      command: () => Promise<Value>,
      message: string,
    ) {
      const result = await runCommand(command);
      if (result.ok) {
        const onPress = () => runCommand(() => result.value.undo());
        showToast({ message, action: { label: t('common.undo'), onPress } });
      }
      return result;
    }

    /** Returns false and opens the paywall in read-only mode. */
    function requireWriteAccess(): boolean {
      const { isReadOnly } = store.getState().purchases;
      if (isReadOnly) {
        navigation.navigate('Paywall');
      }
      return !isReadOnly;
    }

    return { runCommand, runUndoableCommand, requireWriteAccess };
  }, [navigation, showToast, store, t]);
}
