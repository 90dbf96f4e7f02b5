import type { DeviceRegistration } from '@parish/contract';

export interface PushGateway {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, and resolves to whether pushes are allowed after it. */
  askPermission(): Promise<boolean>;
  /** Android lists the channel in Settings by this name, and neither asks nor shows without it. */
  openChannel(name: string): Promise<void>;
  /** Where the server should send this phone's pushes. Needs a connection. */
  address(): Promise<Pick<DeviceRegistration, 'token' | 'platform'>>;
  /** Takes this app's pushes out of the notification tray. */
  clearTray(): void;
  /** Calls back when a push arrives while the app is open. Returns a stop function. */
  watchArrivals(listener: () => void): () => void;
  /** Calls back once for each tap, the one that launched the app included. Returns a stop function. */
  watchTaps(listener: (payload: unknown) => void): () => void;
}
