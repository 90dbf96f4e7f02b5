import { networkInterfaces } from 'node:os';

const virtualAdapter = /^(br-|bridge|docker|tailscale|u?tun|vbox|veth|virbr|virtualbox|vm|wg)/i;

/** The address at which a phone on the same network reaches this computer. */
export function lanAddress(): string {
  for (const [name, addresses = []] of Object.entries(networkInterfaces())) {
    const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
    if (external && !virtualAdapter.test(name)) return external.address;
  }

  return 'localhost';
}
