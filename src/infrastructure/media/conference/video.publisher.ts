import type { Track, Transceiver } from '../webrtc.types';
import { ConferenceLink } from './conference.link';
import type { ConferenceContext } from './conference.types';
import { SIMULCAST_ENCODINGS } from './simulcast.rules';

/** Sends this device's video in three sizes. It connects for the first track; later ones only replace it. */
export class VideoPublisher {
  private link: ConferenceLink | null = null;
  private sender: Transceiver['sender'] | null = null;
  private track: Track | null = null;

  constructor(private readonly context: ConferenceContext) {}

  async setTrack(track: Track | null, isScreen: boolean): Promise<void> {
    if (track === this.track) return;
    this.track = track;
    this.sender ??= await this.createSender();
    await this.sender.replaceTrack(track);

    const parameters = this.sender.getParameters();
    // An encoder that lowers its resolution drops the lowest layer, whose viewers Janus never moves up.
    parameters.degradationPreference = 'maintain-resolution';
    parameters.encodings.forEach((encoding, index) => {
      // Text is legible only in the highest layer.
      encoding.active = index === 0 || !isScreen;
    });
    await this.sender.setParameters(parameters);
  }

  close(): void {
    this.link?.close();
  }

  private async createSender(): Promise<Transceiver['sender']> {
    this.link = new ConferenceLink(this.context, 'publisher');
    const { sender } = this.link.connection.addTransceiver('video', {
      direction: 'sendonly',
      sendEncodings: SIMULCAST_ENCODINGS,
    });
    await this.link.sendOffer('conference:publish');
    return sender;
  }
}
