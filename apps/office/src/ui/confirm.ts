import { getDefaultZIndex } from '@mantine/core';
import { modals } from '@mantine/modals';

interface Question {
  title: string;
  message: string;
  /** Names the action, such as "Remove". */
  confirmLabel: string;
  cancelLabel?: string;
}

/** Resolves to whether the user agreed. */
export function confirm({ title, message, confirmLabel, cancelLabel = 'Cancel' }: Question) {
  return new Promise<boolean>((resolve) => {
    modals.openConfirmModal({
      title,
      children: message,
      styles: { body: { whiteSpace: 'pre-line' } },
      labels: { confirm: confirmLabel, cancel: cancelLabel },
      // It may be asked from within another dialog.
      zIndex: getDefaultZIndex('popover'),
      onConfirm: () => resolve(true),
      onClose: () => resolve(false),
    });
  });
}
