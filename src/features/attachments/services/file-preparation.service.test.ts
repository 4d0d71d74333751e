import { buildLocalFile, createFakeFileDependencies } from '@test/fake-files';

import { MEGABYTE_BYTES } from '@/domains/messaging/attachments/attachment.rules';

import { prepareDocument, prepareMedia } from './file-preparation.service';

const heicPhoto = buildLocalFile({ fileName: 'IMG_0042.HEIC', mime: 'image/heic' });

it('gives a HEIC photo JPEG bytes, type and extension', async () => {
  const dependencies = createFakeFileDependencies();

  const file = await prepareMedia(heicPhoto, dependencies);

  expect(dependencies.mediaProcessor.convertToJpeg).toHaveBeenCalledWith(heicPhoto.uri, {
    maxEdgePx: 2560,
    quality: 0.8,
  });
  expect(file).toMatchObject({
    kind: 'image',
    uri: `${heicPhoto.uri}.jpg`,
    mime: 'image/jpeg',
    fileName: 'IMG_0042.jpg',
  });
});

it('offers a photo that cannot be decoded as a document', async () => {
  const dependencies = createFakeFileDependencies();
  dependencies.mediaProcessor.convertToJpeg.mockRejectedValueOnce(new Error('unsupported format'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await prepareMedia(heicPhoto, dependencies)).toEqual({ ...heicPhoto, kind: 'document' });
});

it.each([
  [0, { reason: 'empty' }],
  [100 * MEGABYTE_BYTES, { kind: 'document' }],
  [100 * MEGABYTE_BYTES + 1, { reason: 'document' }],
])('gives a document of %i bytes %j', (sizeBytes, expected) => {
  expect(prepareDocument(buildLocalFile({ sizeBytes }))).toMatchObject(expected);
});

it.each([
  [200 * MEGABYTE_BYTES, { kind: 'video', posterUri: 'file:///poster.jpg' }],
  [200 * MEGABYTE_BYTES + 1, { reason: 'video' }],
])('gives a video of %i bytes %j', async (sizeBytes, expected) => {
  const video = buildLocalFile({ mime: 'video/mp4', sizeBytes });

  expect(await prepareMedia(video, createFakeFileDependencies())).toMatchObject(expected);
});
