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
    email: 'new@moonwake.test',
    description: 'First run',
    displayName: null,
    country: null,
    tier: 'free',
    isModerator: false,
  },
];
