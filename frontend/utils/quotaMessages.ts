import {
  QUOTA_LIMITS,
  type QuotaName,
  type QuotaRefusal,
} from '@moonwake/contracts/quotas';

import {formatCount} from './formatCount';
import type {Explanation} from './generationMessages';
import {formatQuotaResetDate} from './quotas';

const {premium, ultra} = QUOTA_LIMITS;

export const QUOTA_NOUNS: Record<QuotaName, string> = {
  images: 'image',
  videos: 'video',
  coach: 'coach request',
  faces: 'face insertion',
};

/** `hasUpgrade` is false if no plan has a higher limit. */
type QuotaExplanation = Explanation & {hasUpgrade: boolean};

export function explainQuotaRefusal({
  quota,
  limit,
  resetsAt,
}: QuotaRefusal): QuotaExplanation {
  const title = `You’ve used all ${formatCount(limit, QUOTA_NOUNS[quota])}`;
  const resetMessage = `You get ${limit} more on ${formatQuotaResetDate(resetsAt)}.`;
  switch (quota) {
    case 'images': {
      const offer =
        limit === premium.images
          ? 'Ultra has no limit.'
          : `Premium has ${premium.images} a month, and no ads.`;
      return {title, message: `${resetMessage} ${offer}`, hasUpgrade: true};
    }
    case 'coach':
      return {
        title,
        message: `${resetMessage} With Premium you can ask as often as you like.`,
        hasUpgrade: true,
      };
    case 'faces':
      return {
        title: 'Upgrade to step into your dreams',
        message:
          'Premium and Ultra can place your face in any image of a dream.',
        hasUpgrade: true,
      };
    case 'videos':
      return limit === 0
        ? {
            title: 'Upgrade to Ultra for video',
            message: `Ultra turns ${ultra.videos} dreams a month into short cinematic videos, and adds a monthly recap.`,
            hasUpgrade: true,
          }
        : {
            title: 'Video limit reached',
            message: `You’ve made your ${formatCount(limit, 'video')} for this month. ${resetMessage}`,
            hasUpgrade: false,
          };
  }
}
