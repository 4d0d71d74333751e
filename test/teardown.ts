const teardowns: (() => unknown)[] = [];

/** Registers `teardown` to run after the current test, in reverse order of registration. */
export function addTeardown(teardown: () => unknown) {
  teardowns.push(teardown);
}

export async function runTeardowns() {
  for (const teardown of teardowns.splice(0).reverse()) await teardown();
}
