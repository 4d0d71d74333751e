import type { Platform } from '@/infrastructure/api/api.generated';
import type { AppActivity } from '@/infrastructure/app-activity/app-activity.types';
import type { AudioPlayer, AudioRecorder } from '@/infrastructure/audio/audio.types';
import type { Connectivity } from '@/infrastructure/connectivity/connectivity.types';
import type { DeviceSecurity } from '@/infrastructure/device-security/device-security.types';
import type { FilePicker, FileStore, MediaProcessor } from '@/infrastructure/files/files.types';
import type { MapPlatform } from '@/infrastructure/maps/maps.types';
import type { CallMedia } from '@/infrastructure/media/media.types';
import type { MicrophoneMeter } from '@/infrastructure/microphone-meter/microphone-meter.types';
import type { PermissionService } from '@/infrastructure/permissions/permission.service';
import type { PushGateway } from '@/infrastructure/push/push.types';
import type { CacheDependencies } from '@/infrastructure/storage/device-cache.manager';

/** Everything that the app takes from its platform. An entry point or a test hands it in. */
export interface AppDependencies extends CacheDependencies {
  connectivity: Connectivity;
  appActivity: AppActivity;
  permissions: PermissionService;
  callMedia: CallMedia;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  maps: MapPlatform;
  createUuid: () => string;
  fileStore: FileStore;
  filePicker: FilePicker;
  mediaProcessor: MediaProcessor;
  /** How this device appears in the account's device list. */
  device: { platform: Platform; name?: string };
  /** Absent in browsers. */
  deviceSecurity?: DeviceSecurity;
  microphoneMeter: MicrophoneMeter;
  pushGateway: PushGateway;
  /** The server that the app connects to without asking. It is accepted even when it uses plain HTTP. */
  defaultServerUrl?: string;
  canChangeServer: boolean;
  /** The token of the invitation or reset link that opened the app. */
  passwordToken?: string;
}
