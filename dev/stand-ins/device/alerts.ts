import type { Alert } from '@parish/phone/src/device/device';

interface ShownAlert {
  title: string;
  message?: string;
  choose(label: string): void;
}

/** An alert stays open until one of its buttons is chosen. */
export function createStandInAlerts() {
  const alerts: ShownAlert[] = [];

  function alert<Value>({ title, message, buttons }: Alert<Value>) {
    return new Promise<Value | undefined>((resolve) => {
      function choose(label: string) {
        const button = buttons.find((candidate) => candidate.label === label);
        if (!button) throw new Error(`The alert "${title}" has no button "${label}"`);

        resolve(button.value);
      }

      alerts.push({ title, message, choose });
    });
  }

  return { alerts, alert };
}
