import { waitFor } from '@testing-library/react-native';

export async function waitUntil(predicate: () => boolean | Promise<boolean>) {
  await waitFor(
    async () => {
      if (!(await predicate())) throw new Error(`Timed out waiting until ${predicate.toString()}`);
    },
    { interval: 5 },
  );
}
