// prettier-ignore
export const DREAM_THEMES = [
  'falling', 'flying', 'chase', 'water', 'flood', 'swimming', 'fire', 'storm',
  'earthquake', 'darkness', 'school', 'exam', 'work', 'lateness', 'money',
  'family', 'childhood', 'friends', 'stranger', 'crowd', 'romance', 'intimacy',
  'wedding', 'baby', 'pregnancy', 'death', 'illness', 'teeth', 'nudity',
  'paralysis', 'fight', 'war', 'escape', 'confinement', 'search', 'house',
  'door', 'stairs', 'city', 'forest', 'mountain', 'beach', 'space', 'travel',
  'car', 'train', 'airplane', 'animals', 'pets', 'snake', 'insects', 'birds',
  'monster', 'ghost', 'magic', 'religion', 'mirror', 'food', 'music',
  'celebration',
] as const;

export const MAX_THEME_COUNT = 5;

export type DreamTheme = (typeof DREAM_THEMES)[number];
