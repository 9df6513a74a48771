import type {
  DreamAnalyzer,
  SafetyChecker,
  ThemeExtractor,
} from '@moonwake/backend/adapters/inference/types';
import type {AnalysisContent, AnalysisScope} from '@moonwake/contracts/coach';
import {
  DREAM_THEMES,
  MAX_THEME_COUNT,
  type DreamTheme,
} from '@moonwake/contracts/themes';

import {createFakeControl, type FakeControl} from './fakeControl';

/** Words that select a theme, in addition to its own name. */
const THEME_KEYWORDS: Partial<Record<DreamTheme, string[]>> = {
  water: ['sea', 'ocean', 'lake', 'river', 'pool', 'boat'],
  family: [
    'mother',
    'father',
    'sister',
    'brother',
    'grandfather',
    'grandmother',
  ],
  house: ['kitchen', 'room', 'flat'],
  animals: ['fox', 'fish', 'dog', 'whale'],
  birds: ['bird'],
  chase: ['chased'],
  flood: ['flooded'],
  lateness: ['late'],
  space: ['stars', 'telescope'],
};

const CANNED_ANALYSES: Record<AnalysisScope, AnalysisContent> = {
  dream: {
    symbols: [
      {
        name: 'The familiar place',
        meaning: 'An older part of you that may still feel like home.',
      },
      {
        name: 'The unexpected guest',
        meaning: 'Something you feel but have not yet put into words.',
      },
    ],
    emotions: ['Longing', 'Calm', 'Wonder'],
    summary:
      'Something strange enters an ordinary scene, and you meet it with curiosity instead of alarm. Jung might see a part of you asking for a little more room. Where in your week could you offer it the same welcome?',
  },
  history: {
    symbols: [
      {
        name: 'Water',
        meaning:
          'It returns when your mood is highest, and may stand for feelings that you have begun to trust.',
      },
      {
        name: 'Doors and stairs',
        meaning:
          'Several dreams pause at a threshold, as if a choice were waiting for you.',
      },
    ],
    emotions: ['Growing ease', 'Nostalgia', 'Fear of being late'],
    summary:
      'Your earlier dreams often put you on the spot, while the recent ones let you wander. What once pursued you seems to be turning into company. What have you stopped running from?',
  },
};

export function createFakeSafetyChecker(): SafetyChecker & FakeControl {
  const control = createFakeControl('safety', 0);
  return {
    ...control,
    isTextAllowed: async () => (await control.simulateCall()) !== 'refuse',
  };
}

export function createFakeThemeExtractor(): ThemeExtractor & FakeControl {
  const control = createFakeControl('theme', 0);
  return {
    ...control,
    async extractThemes(text) {
      await control.simulateCall();
      const words = new Set(text.toLowerCase().split(/\W+/));
      const themes = DREAM_THEMES.filter(theme =>
        [theme, ...(THEME_KEYWORDS[theme] ?? [])].some(word => words.has(word)),
      );
      return themes.length > 0 ? themes.slice(0, MAX_THEME_COUNT) : ['magic'];
    },
  };
}

export function createFakeDreamAnalyzer(
  delayMs: number,
): DreamAnalyzer & FakeControl {
  const control = createFakeControl('coach', delayMs);
  return {
    ...control,
    async analyzeDreams({scope}, signal) {
      await control.simulateCall(signal);
      return CANNED_ANALYSES[scope];
    },
  };
}
