export interface Reminder {
  /** Stable: scheduling an id again replaces that reminder. */
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
  /** The item that the "Done" action completes; `null` for no action. */
  itemId: string | null;
}

export interface Reminders {
  /** Call once per launch, before the first `scheduleReminder`. */
  initialize(): Promise<void>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Returns the reminders that are scheduled or displayed. */
  listReminders(): Promise<Reminder[]>;
  /** Rejects if `reminder.fireAt` is not in the future. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Cancels a scheduled or displayed reminder. */
  cancelReminder(reminderId: string): Promise<void>;
  /**
   * Calls `completeItem` for each "Done" press that native code has queued.
   * A press stays in the queue until its call resolves.
   */
  drainDoneQueue(
    completeItem: (itemId: string) => Promise<unknown>,
  ): Promise<void>;
}
