import type { Language } from '@parish/liturgy/vocabulary';
import type { ComponentType } from 'react';
import type { CalendarSource } from './calendar-source';
import type { PushGateway } from './push-gateway';
import type { ReminderSchedule } from './reminder-schedule';

/** Everything that the app needs from the phone. An entry point builds it and hands it to `App`. */
export interface Device {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  clock: { now(): Date };
  locale: Locale;
  network: Network;
  /** What the user made or chose, which is never evicted. */
  storage: KeyValueStore;
  /** Copies of the server's replies, which may be evicted at any time. */
  cache: KeyValueStore;
  keychain: Keychain;
  calendarSource: CalendarSource;
  location: { currentPosition(): Promise<PositionResult> };
  /** Opens the phone's own "new event" sheet, filled in. */
  addToCalendar(entry: CalendarEntry): Promise<void>;
  share(content: { title: string; message: string }): Promise<void>;
  /** Opens the photo library. Gives a JPEG small enough to send, or undefined if none is chosen. */
  pickPhoto(): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Downloads a picture so that it shows without a signal. Resolves to whether it arrived. */
  prefetchPicture(url: string): Promise<boolean>;
  toast(message: string, kind: 'done' | 'error'): void;
  /** Resolves to the chosen button's `value`, or to undefined when the alert is dismissed. */
  alert<Value>(alert: Alert<Value>): Promise<Value | undefined>;
  links: Links;
  push: PushGateway;
  reminders: ReminderSchedule;
  backgroundTask: BackgroundTask;
  /** A random UUID. */
  newId(): string;
  speech: Speech;
  haptic(kind: Haptic): void;
  /** Keeps the screen lit until the returned function is called. */
  keepAwake(): () => void;
  /** Sends a crash report. */
  reportError(error: unknown): void;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<PickerProps>;
}

export interface Locale {
  /** The phone's languages, such as `es-MX`, with the most preferred first. */
  languageTags(): string[];
  timeZone(): string;
}

export interface Network {
  /** Calls back with the current state, then at each change. Returns a stop function. */
  watch(listener: (connected: boolean) => void): () => void;
}

/** Work that the phone runs now and then, at times of its own choosing, while the app is not in use. */
export interface BackgroundTask {
  /** The first call must be made as the bundle loads. A later one replaces the work. */
  define(work: () => Promise<void>): void;
  /** The setting outlasts the app's closing. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

/** Short secrets, encrypted by the phone. `get` throws while the phone cannot decrypt one. */
export type Keychain = Pick<KeyValueStore, 'get' | 'set'>;

export interface Position {
  lat: number;
  lng: number;
}

export type PositionResult =
  { status: 'found'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

export interface CalendarEntry {
  title: string;
  start: Date;
  end: Date;
  /** Whole days, by the phone's clock, have no time zone. */
  allDay?: boolean;
  timeZone?: string;
  location: string;
  notes: string;
}

export interface Alert<Value> {
  title: string;
  message?: string;
  /** Three at most: Android shows no more. */
  buttons: { label: string; value: Value; style?: 'cancel' | 'destructive' }[];
}

export interface Links {
  open(url: string): Promise<void>;
  /** Opens the phone's maps app with directions to a street address. */
  openDirections(address: string): Promise<void>;
  /** Opens this app's page in the phone's Settings. */
  openSettings(): Promise<void>;
}

export interface Speech {
  /** Reads a text of any length aloud, in place of any other. Rejects if no voice starts. */
  speak(text: string, language: Language): Promise<SpeechEnding>;
  stop(): void;
}

export type SpeechEnding = 'done' | 'stopped';

export type Haptic = 'light' | 'firm' | 'double';

/** A picker is open while it is mounted. A date is written as `2027-03-14`, and a time as `17:30`. */
export interface PickerProps {
  value: string;
  /** Such as `es-US`. Android's dialogs cannot take one, and follow the phone. */
  locale: string;
  labels: { title: string; confirm: string; cancel: string };
  onPick(value: string): void;
  onCancel(): void;
}

export interface DatePickerProps extends PickerProps {
  min?: string;
  max?: string;
}
