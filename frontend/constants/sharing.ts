export const VISIBILITY_OPTIONS = {
  private: {
    label: 'Private',
    icon: 'lock-closed',
    description: 'Only you.',
    actionLabel: 'Make private',
    confirmation: 'Only you can see this dream',
  },
  friends: {
    label: 'Friends',
    icon: 'people',
    description: 'Your friends, including ones you add later.',
    actionLabel: 'Share with friends',
    confirmation: 'Shared with friends',
  },
  public: {
    label: 'Public',
    icon: 'earth',
    description:
      'Everyone on Moonwake. Its themes count towards your country on the map.',
    actionLabel: 'Share with everyone',
    confirmation: 'Shared with everyone',
  },
} as const;

export const REPORT_REASONS = [
  'Spam or advertising',
  'Harassment or hate',
  'Sexual content',
  'Encourages violence or self-harm',
  'Reveals someone’s private information',
  'Something else',
];
