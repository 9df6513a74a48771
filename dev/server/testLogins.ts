import type {User} from '@moonwake/contracts/user';

export type TestLogin = Pick<
  User,
  'email' | 'displayName' | 'country' | 'tier' | 'isModerator'
> & {description: string};

export const TEST_LOGINS: TestLogin[] = [
  {
    email: 'free@moonwake.test',
    description: 'Free plan',
    displayName: 'nightowl',
    country: 'DE',
    tier: 'free',
    isModerator: false,
  },
  {
    email: 'premium@moonwake.test',
    description: 'Premium',
    displayName: 'tidewalker',
    country: 'BR',
    tier: 'premium',
    isModerator: false,
  },
  {
    email: 'ultra@moonwake.test',
    description: 'Ultra',
    displayName: 'papermoon',
    country: 'JP',
    tier: 'ultra',
    isModerator: false,
  },
  {
    email: 'moderator@moonwake.test',
    description: 'Moderator',
    displayName: 'lamplighter',
    country: 'US',
    tier: 'free',
    isModerator: true,
  },
  {
    email: 'new@moonwake.test',
    description: 'First run',
    displayName: null,
    country: null,
    tier: 'free',
    isModerator: false,
  },
];
