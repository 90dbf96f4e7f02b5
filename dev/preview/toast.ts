import type { Device } from '@parish/phone/src/device/device';

export const toast: Device['toast'] = (message, kind) => {
  const bubble = document.createElement('div');
  bubble.role = 'status';
  bubble.textContent = message;
  bubble.style.cssText = `
    position: fixed; inset: 16px 16px auto; width: fit-content; margin: auto; z-index: 10000;
    padding: 12px 20px; border-radius: 24px; font: 15px system-ui; pointer-events: none;
    color: white; background: ${kind === 'error' ? 'darkred' : '#333'};`;

  document.body.append(bubble);
  setTimeout(() => bubble.remove(), 4000);
};
