export interface VideoPlayerProps {
  /** When it changes, playback continues at the same position. */
  url: string;
  onError: () => void;
}
