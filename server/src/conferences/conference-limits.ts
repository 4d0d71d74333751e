export const MAX_CONFERENCE_PARTICIPANT_COUNT = 100;

/** Cameras and shared screens together. */
export const MAX_VIDEO_COUNT = 16;
