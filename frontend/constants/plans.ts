import {QUOTA_LIMITS} from '@moonwake/contracts/quotas';

export const TIER_NAMES = {free: 'Free', premium: 'Premium', ultra: 'Ultra'};

const {free, premium, ultra} = QUOTA_LIMITS;

export const TIER_BENEFITS = {
  free: [
    `${free.images} HD images a month`,
    `${free.coach} coach requests a month, with ads`,
  ],
  premium: [
    `${premium.images} HD images a month`,
    'Unlimited coach, no ads',
    `Face insertions, included in your ${premium.images} images`,
  ],
  ultra: [
    'Unlimited images and face insertions',
    `${ultra.videos} cinematic videos a month`,
    'A monthly recap film',
    'Unlimited coach, no ads',
  ],
};

export const PERIOD_TEXTS = {
  monthly: {name: 'Monthly', priceUnit: 'a month', renewal: 'monthly'},
  annual: {name: 'Annual', priceUnit: 'a year', renewal: 'yearly'},
};

export const STORES = {
  ios: {
    name: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};
