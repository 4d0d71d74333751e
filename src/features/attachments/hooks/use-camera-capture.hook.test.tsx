import { QueryClientProvider } from '@tanstack/react-query';
import { createFakeDependencies } from '@test/fake-dependencies';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { createQueryClient } from '@/infrastructure/api/query.client';
import { DependenciesContext } from '@/infrastructure/dependencies/dependencies.context';

import { useCameraCapture } from './use-camera-capture.hook';

const mockCreateRecorder = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  usePhotoOutput: () => ({}),
  useVideoOutput: () => ({ setOutputSettings: jest.fn(), createRecorder: mockCreateRecorder }),
}));

async function startRecording() {
  const recorder = {
    filePath: '',
    isRecording: false,
    recordedDuration: 0,
    stopRecording: jest.fn(),
    async startRecording(onFinished: (filePath: string) => void) {
      this.isRecording = true;
      this.stopRecording.mockImplementation(async () => onFinished(this.filePath));
    },
  };
  mockCreateRecorder.mockImplementation(async (settings) => Object.assign(recorder, settings));
  const dependencies = createFakeDependencies();
  const queryClient = createQueryClient();
  const onCaptured = jest.fn();
  const hook = renderHook(
    () => useCameraCapture({ mode: 'video', usesFlash: false, hasAudio: true, onCaptured }),
    {
      wrapper: ({ children }) => (
        <DependenciesContext value={dependencies}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </DependenciesContext>
      ),
    },
  );
  act(() => hook.result.current.startCapture());
  await waitFor(() => expect(recorder.isRecording && hook.result.current.isCapturing).toBe(true));
  return { ...hook, fileStore: dependencies.fileStore, onCaptured, uri: `file://${recorder.filePath}` };
}

it('records into the cache directory, which sign-out empties', async () => {
  const { result, onCaptured } = await startRecording();

  act(() => result.current.stopRecording());

  await waitFor(() => expect(result.current.isCapturing).toBe(false));
  expect(onCaptured.mock.lastCall[0].uri).toContain(Paths.cache.uri);
});

it('deletes the recording when the camera closes during it', async () => {
  const { unmount, fileStore, onCaptured, uri } = await startRecording();

  unmount();

  await waitFor(() => expect(fileStore.releaseFile).toHaveBeenCalledWith(uri));
  expect(onCaptured).not.toHaveBeenCalled();
});
