import type {Ad} from '@moonwake/contracts/ads';

import type {UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {getEffectiveTier} from '../users/users';

const HOUSE_ADS: Ad[] = [
  {
    id: 'premium-images',
    sponsor: 'Moonwake Premium',
    title: 'A picture for every night',
    body: 'More images each month, your own face in the scene, and a feed without ads.',
  },
  {
    id: 'ultra-recaps',
    sponsor: 'Moonwake Ultra',
    title: 'Your month, as one film',
    body: 'Turn dreams into short videos, and get a recap that joins them into one story.',
  },
  {
    id: 'premium-coach',
    sponsor: 'Moonwake Premium',
    title: 'Why that house again?',
    body: 'Ask the coach about the symbols that keep returning, as often as you like.',
  },
];

/** The ads are the same for every free user: nothing is targeted. */
export function listAds({getCurrentTime}: Dependencies, user: UserRow): Ad[] {
  return getEffectiveTier(user, getCurrentTime()) === 'free' ? HOUSE_ADS : [];
}
