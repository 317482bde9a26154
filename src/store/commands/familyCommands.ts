import type { StoreApi } from 'zustand/vanilla';
import type { CommandQueue } from '../commandQueue';
import type { FamilyCommands } from '../commandTypes';
import {
  addAdult,
  deleteAdult,
  ensureSelfAdult,
  renameAdult,
} from '../operations/adults';
import { addChild, deleteChild, updateChild } from '../operations/children';
import {
  addHoliday,
  deleteHoliday,
  updateHoliday,
} from '../operations/holidays';
import { renameSchool } from '../operations/schools';
import type { Transaction } from '../operations/transaction';
import type { AppState } from '../state';

export function createFamilyCommands(
  queue: CommandQueue,
  store: StoreApi<AppState>,
): FamilyCommands {
  function createCommand<Arguments extends unknown[], Result>(
    operation: (
      transaction: Transaction,
      ...args: Arguments
    ) => Promise<Result>,
  ) {
    return (...args: Arguments) =>
      queue.runCommand(transaction => operation(transaction, ...args), {
        // Onboarding can be completed even after the introduction has ended.
        isAllowedWhenReadOnly: !store.getState().settings.isOnboardingComplete,
      });
  }

  return {
    addChild: createCommand(addChild),
    updateChild: createCommand(updateChild),
    deleteChild: createCommand(deleteChild),
    addAdult: createCommand((transaction, name: string) =>
      addAdult(transaction, name),
    ),
    ensureSelfAdult: createCommand(ensureSelfAdult),
    renameAdult: createCommand(renameAdult),
    deleteAdult: createCommand(deleteAdult),
    renameSchool: createCommand(renameSchool),
    addHoliday: createCommand(addHoliday),
    updateHoliday: createCommand(updateHoliday),
    deleteHoliday: createCommand(deleteHoliday),
  };
}
