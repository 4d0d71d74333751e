export interface ZoomablePhotoProps {
  url: string;
  /** The accessible name. */
  label: string;
  onError: () => void;
}
