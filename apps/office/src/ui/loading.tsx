import { Center, Loader } from '@mantine/core';

export function Loading() {
  return (
    <Center role="status" aria-label="Loading" p="xl">
      <Loader type="dots" />
    </Center>
  );
}
