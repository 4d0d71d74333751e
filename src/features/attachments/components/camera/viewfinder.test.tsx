import { QueryClientProvider } from '@tanstack/react-query';
import { createFakeDependencies, type FakeDependencies } from '@test/fake-dependencies';
import { pressButton, pressByRole } from '@test/user-actions';
import { act, fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { ToastProvider } from '@/components/ui/toast.provider';
import { createQueryClient } from '@/infrastructure/api/query.client';
import { DependenciesContext } from '@/infrastructure/dependencies/dependencies.context';
import { LanguageProvider } from '@/infrastructure/i18n/language.provider';

import Viewfinder from './viewfinder';

const mockPhotoOutput = { capturePhotoToFile: jest.fn(capturePhotoToFile) };
const mockVideoOutput = { setOutputSettings: jest.fn(), createRecorder: jest.fn(createRecorder) };

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: (position: string) => ({ hasFlash: position === 'back', hasTorch: position === 'back' }),
  usePhotoOutput: () => mockPhotoOutput,
  useVideoOutput: () => mockVideoOutput,
}));

const onFinish = jest.fn();
let dependencies: FakeDependencies;

/** As on iOS, the file is outside the cache directory. */
async function capturePhotoToFile(_settings: object) {
  const file = new File(Paths.document, 'photo.jpg');
  file.write('pixels');
  return { filePath: file.uri.replace('file://', '') };
}

async function createRecorder({ filePath }: { filePath: string }) {
  return {
    isRecording: false,
    recordedDuration: 3,
    stopRecording: jest.fn(),
    async startRecording(onFinished: (filePath: string) => void) {
      this.isRecording = true;
      this.stopRecording.mockImplementation(async () => onFinished(filePath));
    },
  };
}

function getCamera() {
  return screen.UNSAFE_root.find(({ type }) => String(type) === 'Camera');
}

async function findCapturedFile() {
  await waitFor(() => expect(onFinish).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByLabelText('Flip camera')).toBeEnabled());
  return onFinish.mock.lastCall[0][0];
}

async function startRecording() {
  await pressByRole('tab', 'Video');
  await pressButton('Start recording');
  await screen.findByText('0:03');
}

beforeEach(async () => {
  jest.clearAllMocks();
  dependencies = createFakeDependencies();
  await renderAsync(
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={createQueryClient()}>
        <LanguageProvider>
          <ToastProvider>
            <Viewfinder onFinish={onFinish} />
          </ToastProvider>
        </LanguageProvider>
      </QueryClientProvider>
    </DependenciesContext>,
  );
  await screen.findByLabelText('Take photo');
});

it('moves a photo to the cache directory, which sign-out empties', async () => {
  await pressButton('Take photo');

  expect((await findCapturedFile()).uri).toContain(Paths.cache.uri);
  expect(Paths.document.list()).toEqual([]);
});

it('takes a photo with the flash once it is turned on', async () => {
  await pressButton('Turn flash on');

  await pressButton('Take photo');

  await findCapturedFile();
  expect(mockPhotoOutput.capturePhotoToFile.mock.lastCall?.[0]).toEqual({ flashMode: 'on' });
});

it('disables the flash for a lens that has none', async () => {
  await pressButton('Turn flash on');

  await pressButton('Flip camera');

  expect(screen.getByLabelText('Turn flash on')).toBeDisabled();
});

it('records into the cache directory, which sign-out empties', async () => {
  await startRecording();

  await pressButton('Stop recording');

  expect((await findCapturedFile()).uri).toContain(Paths.cache.uri);
});

it('deletes the recording when the camera closes during it', async () => {
  await startRecording();

  await screen.unmountAsync();

  const { filePath } = mockVideoOutput.createRecorder.mock.lastCall![0];
  await waitFor(() => expect(dependencies.fileStore.releaseFile).toHaveBeenCalledWith(`file://${filePath}`));
  expect(onFinish).not.toHaveBeenCalled();
});

it('warns of a video without sound when the microphone is denied', async () => {
  dependencies.permissions.setAllowed('microphone', false);

  await pressByRole('tab', 'Video');

  expect(await screen.findByText(/the video will have no sound/)).toBeOnTheScreen();
});

it('reports a camera session that fails', async () => {
  await fireEventAsync(getCamera(), 'error');

  expect(screen.getByText(/The camera isn’t available/)).toBeOnTheScreen();
});

it('stops the camera in the background', async () => {
  await act(async () => dependencies.appActivity.state.setState('background'));

  expect(getCamera().props.isActive).toBe(false);
});
