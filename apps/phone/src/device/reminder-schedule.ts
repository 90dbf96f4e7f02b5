export interface Reminder {
  id: string;
  /** When it shows, in milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  /** A tap hands this to the listener of `PushGateway.watchTaps`. */
  payload: Record<string, string>;
}

/** The phone's schedule of local notifications. They share their permission with pushes. */
export interface ReminderSchedule {
  /** Android lists the channel in Settings by this name, and neither asks nor shows without it. */
  openChannel(name: string): Promise<void>;
  /** Android may show a reminder late until the user allows exact alarms. Always true on iOS. */
  isExact(): Promise<boolean>;
  /** Opens the page of Settings that allows them, and resolves on the user's return. */
  askForExactAlarms(): Promise<void>;
  /** Those that have not shown yet. */
  pending(): Promise<Reminder[]>;
  /** Replaces a pending reminder that has the same id. */
  add(reminder: Reminder): Promise<void>;
  remove(id: string): Promise<void>;
}
