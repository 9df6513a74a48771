import type {RatingName} from '@moonwake/contracts/dream';

type RatingLabels = {label: string; shortLabel: string; stepLabels: string[]};

export const RATING_LABELS: Record<RatingName, RatingLabels> = {
  mood: {
    label: 'Mood',
    shortLabel: 'Mood',
    stepLabels: ['Awful', 'Uneasy', 'Neutral', 'Pleasant', 'Joyful'],
  },
  sleepQuality: {
    label: 'Sleep quality',
    shortLabel: 'Sleep',
    stepLabels: ['Poor', 'Restless', 'Okay', 'Good', 'Deep'],
  },
  vividness: {
    label: 'Vividness',
    shortLabel: 'Vividness',
    stepLabels: ['Faint', 'Hazy', 'Clear', 'Vivid', 'Lifelike'],
  },
  intensity: {
    label: 'Intensity',
    shortLabel: 'Intensity',
    stepLabels: ['Calm', 'Mild', 'Moderate', 'Strong', 'Overwhelming'],
  },
};
