import { Logger } from '@nestjs/common';
import { sample, tuple } from 'fast-check';
import pLimit from 'p-limit';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createMalformedArbitraries, createValidArbitrary, type KnownValues } from './input-arbitraries.js';
import { RAW_JSON } from './malformed-values.js';
import { CLIENT_EVENTS, ROUTES, type Operation } from './operations.js';
import { prepareOperation, server } from './scenarios.js';
import { ACCEPTED, sendEvent, sendRequest, serializeJson, type Input } from './send-input.js';

const SEED = 1;
/** Writes run one at a time, so that every run has the same results. */
const READ_CONCURRENCY = 16;
const SERVER_ERROR_CODES = ['internal_error', 'service_unavailable'];
/** This server has no PBX, so these handlers find the call and then refuse the phone. */
const PHONE_OPERATION_PATTERN = /calls\/.*\/(phones|unmute|admit|hang-up|dtmf)$/;

const logError = vi.spyOn(Logger.prototype, 'error');

// Covers the failures that no reply shows: in transfers, jobs and events without an acknowledgement.
afterEach(() => expect(logError.mock.calls.splice(0)).toEqual([]));

/** Each variant's last input is valid. Inputs that several variants share are returned once. */
function generateInputs({ inputSchema }: Operation, variants: KnownValues[]) {
  const cases = variants.flatMap((known) => {
    const arbitraries = [
      ...createMalformedArbitraries(inputSchema, known),
      createValidArbitrary(inputSchema, known),
    ];
    const inputs = sample(tuple(...arbitraries), { seed: SEED, numRuns: 1 }).flat() as Input[];
    return inputs.map((input) => ({ input, json: serializeJson(input.content, known.overrides) }));
  });
  return [...new Map(cases.map((inputCase) => [JSON.stringify(inputCase.input), inputCase])).values()];
}

function expectNoServerError({ name }: Operation, results: { input: unknown; code: string }[]) {
  expect(results.filter(({ code }) => SERVER_ERROR_CODES.includes(code))).toEqual([]);
  if (!PHONE_OPERATION_PATTERN.test(name)) {
    const codes = [...new Set(results.map(({ code }) => code))];
    expect(codes, `no input reached the end of ${name}: give it a scenario`).toContain(ACCEPTED);
  }
}

describe('malformed input causes no server error in', () => {
  it.each(ROUTES.map((route) => [route.name, route]))('%s', async (_name, operation) => {
    const { caller, variants } = await prepareOperation(operation.name);
    const isJson = operation.contentType === 'application/json';
    const requests = generateInputs(operation, variants).map(({ input, json }) => ({
      input,
      body: !isJson && typeof input.content === 'string' ? input.content : json,
    }));

    const results = await pLimit(operation.name.startsWith('GET') ? READ_CONCURRENCY : 1).map(
      requests,
      async ({ input, body }) => ({ input, code: await sendRequest(caller, operation, input, body) }),
    );

    expectNoServerError(operation, results);
  });

  it.each(CLIENT_EVENTS)('$name', async (operation) => {
    const { caller, variants } = await prepareOperation(operation.name);
    const events = generateInputs(operation, variants);

    const results = [];
    for (const { input, json } of events) {
      results.push({ input, code: await sendEvent(caller.socket, operation.name, json) });
    }
    for (const payload of [null, Buffer.alloc(1), events.at(-1)?.input.content]) {
      caller.socket.client.emit(operation.name, payload).emit(operation.name, payload, 'not a callback');
    }
    await caller.socket.flush();

    expectNoServerError(operation, results);
  });
});

describe('a socket', () => {
  it.each([
    ['broken JSON', '2["message:send",{'],
    ['an object as the event name', '2[{"toString":1}]'],
    ['no event name', '2[]'],
    ['a reserved event name', '2["disconnect"]'],
    ['an unknown packet type', '9'],
    ['deep nesting around a binary attachment', `51-["message:send",${String(RAW_JSON['@deepNesting'])}]`],
  ])('is closed after a packet with %s', async (_description, packet) => {
    const socket = await (await server.createMember()).connect();

    socket.client.io.engine.write(packet).write(packet.startsWith('5') ? Buffer.alloc(1) : '2["unknown"]');

    expect(await socket.waitForDisconnect()).toBe('transport close');
  });
});
