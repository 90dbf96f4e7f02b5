import { Alert } from '@mantine/core';
import type { StaffParish } from '@parish/contract/office';

/** A directory may have left out the street, the city or the ZIP. */
export function AddressPrompt({ parish }: { parish: StaffParish }) {
  const parts = [
    { name: 'street', value: parish.street },
    { name: 'city', value: parish.city },
    { name: 'ZIP', value: parish.postalCode },
  ];
  const missing = parts.filter(({ value }) => value === '').map(({ name }) => name);
  if (missing.length === 0) return null;

  return (
    <Alert
      role="note"
      color="yellow"
      title={`Add the ${new Intl.ListFormat('en-US').format(missing)}`}
    >
      The directory gave only part of the address. People need all of it to find the church, and
      these details cannot be saved without it.
    </Alert>
  );
}
