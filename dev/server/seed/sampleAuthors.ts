export type SampleAuthor = {
  displayName: string;
  country: string;
  publicPostCount: number;
  /** The author's relationship with every named test login. */
  relationship?: 'friend' | 'requester' | 'addressee' | 'blocked';
};

// Mexico and Iceland stay below the map's threshold.
// prettier-ignore
export const SAMPLE_AUTHORS: SampleAuthor[] = [
  {displayName: 'Maren', country: 'DE', publicPostCount: 12, relationship: 'friend'},
  {displayName: 'slowcomet', country: 'US', publicPostCount: 18},
  {displayName: 'João', country: 'BR', publicPostCount: 9, relationship: 'friend'},
  {displayName: 'Haruka', country: 'JP', publicPostCount: 8, relationship: 'requester'},
  {displayName: 'Adaeze', country: 'NG', publicPostCount: 6, relationship: 'friend'},
  {displayName: 'monsoonmoth', country: 'IN', publicPostCount: 11, relationship: 'addressee'},
  {displayName: 'Lucía', country: 'ES', publicPostCount: 5},
  {displayName: 'Lucia', country: 'MX', publicPostCount: 4},
  {displayName: 'wattlebird', country: 'AU', publicPostCount: 6},
  {displayName: 'Thandi', country: 'ZA', publicPostCount: 5, relationship: 'requester'},
  {displayName: 'Wei Ling', country: 'SG', publicPostCount: 5},
  {displayName: 'loudsnorer', country: 'IS', publicPostCount: 1, relationship: 'blocked'},
];

export const REPORTED_AUTHOR = {displayName: 'mattressking', country: 'GB'};
