import guest from '../../releases/0.1.0/phones/guest.json';
import signedOut from '../../releases/0.1.0/phones/signed-out.json';
import staff from '../../releases/0.1.0/phones/staff.json';
import { newPhone } from '../support/phone';

/** All that the released app had saved on three phones, by store and key. */
export const saved = { guest, signedOut, staff };

export async function phoneHolding(stores, settings = {}) {
  const device = newPhone(settings);

  for (const [store, values] of Object.entries(stores)) {
    for (const [key, value] of Object.entries(values)) device[store].set(key, value);
  }

  // The system keeps a permission through an update.
  await device.push.askPermission();

  return device;
}
