import { notifications } from '@mantine/notifications';

/** Says that something worked. A failure belongs beside its cause, in an `ErrorText`. */
export function toast(message: string): void {
  notifications.show({
    message,
    color: 'green',
    role: 'status',
    withCloseButton: false,
    withBorder: true,
  });
}
