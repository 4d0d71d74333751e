import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DatabaseConnectionError } from '../database/database-errors.js';
import { ApiError } from '../errors/api-error.js';
import { BatchQueue, MAX_QUEUE_LENGTH } from './batch-queue.js';

/** Enqueues a, b and c at once, and returns the batches that were processed and each request's outcome. */
async function processRequests(getResult: (name: string) => string | ApiError) {
  const conversationId = randomUUID();
  const batches: string[] = [];
  const queue = new BatchQueue<{ conversationId: string; name: string }, string>((requests) => {
    const names = requests.map((request) => request.name);
    batches.push(names.join(''));
    return Promise.resolve(names.map(getResult));
  });
  const results = await Promise.allSettled(
    ['a', 'b', 'c'].map((name) => queue.enqueueRequest({ conversationId, name })),
  );
  return {
    batches,
    outcomes: results.map((result) => (result.status === 'fulfilled' ? result.value : 'rejected')),
  };
}

function throwFor(failingName: string, error: Error) {
  return (name: string) => {
    if (name === failingName) {
      throw error;
    }
    return name;
  };
}

describe('BatchQueue', () => {
  it('puts the requests that arrive during a batch into the next one', async () => {
    expect(await processRequests((name) => name)).toEqual({
      batches: ['a', 'bc'],
      outcomes: ['a', 'b', 'c'],
    });
  });

  it('rejects only the request whose result is an ApiError', async () => {
    const result = await processRequests((name) => (name === 'b' ? new ApiError('not_found', name) : name));

    expect(result).toEqual({ batches: ['a', 'bc'], outcomes: ['a', 'rejected', 'c'] });
  });

  it('refuses a request while the queue is full', async () => {
    const request = { conversationId: randomUUID() };
    const queue = new BatchQueue(() => new Promise<never>(() => {}));
    for (let index = 0; index <= MAX_QUEUE_LENGTH; index += 1) {
      void queue.enqueueRequest(request);
    }

    await expect(queue.enqueueRequest(request)).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it('retries a failed batch request by request', async () => {
    const result = await processRequests(throwFor('b', new Error('constraint violation')));

    expect(result).toEqual({ batches: ['a', 'bc', 'b', 'c'], outcomes: ['a', 'rejected', 'c'] });
  });

  it('rejects the whole batch without retries when the database is unavailable', async () => {
    const result = await processRequests(throwFor('b', new DatabaseConnectionError('connection refused')));

    expect(result).toEqual({ batches: ['a', 'bc'], outcomes: ['a', 'rejected', 'rejected'] });
  });
});
