import { expect, it, vi } from 'vitest';
import { videoRoomEventSchema } from './plugin-events.schemas.js';
import { VideoSubscription } from './video-subscription.js';

it('subscribes to a published and selected video only once the call grants it', async () => {
  const sendMessage = vi.fn().mockResolvedValue({ data: {} });
  const subscription = new VideoSubscription({ sendMessage }, 'room', {
    onOffer: vi.fn(),
    onFailed: vi.fn(),
  });
  const publishers = [{ id: '7', streams: [{ type: 'video', mid: '0' }] }];
  subscription.applyRoomEvent(videoRoomEventSchema.parse({ publishers }));
  await subscription.selectVideos([{ generation: 7, layer: 'low' }]);
  expect(sendMessage).not.toHaveBeenCalled();

  subscription.setGrantedGenerations(new Set([7]));

  await expect.poll(() => sendMessage.mock.calls).toMatchObject([[{ streams: [{ feed: '7', mid: '0' }] }]]);
});
