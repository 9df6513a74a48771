import type {ImageStyle} from '@moonwake/contracts/media';

/** The server runs its safety check before it responds to a job request. */
export const JOB_REQUEST_TIMEOUT_MS = 60_000;

export const STYLE_LABELS: Record<
  ImageStyle,
  {label: string; description: string}
> = {
  fairytale: {label: 'Fairy tale', description: 'Painted, like a storybook'},
  photoreal: {label: 'Photoreal', description: 'Lifelike, like a film still'},
};
