import type {ChipProps} from '@/components/common/Chip';
import {VISIBILITY_OPTIONS} from '@/constants/sharing';
import type {DreamRecord} from '@/sync/record/types';
import {getDisplayedVisibility} from '@/sync/visibilityChanges';

export function getVisibilityChip(record: DreamRecord): ChipProps {
  const visibility = getDisplayedVisibility(record);
  if (visibility === 'unconfirmed') {
    return {
      label: 'Sharing unconfirmed',
      icon: 'help-circle-outline',
      tone: 'warning',
    };
  }
  const {label, icon} = VISIBILITY_OPTIONS[visibility];
  return record.snapshot?.hidden && visibility !== 'private'
    ? {label: `${label} · hidden`, icon: 'eye-off-outline', tone: 'warning'}
    : {label, icon};
}

/** Returns null for a private dream, which lists do not label. */
export function getSharingChip(record: DreamRecord): ChipProps | null {
  return getDisplayedVisibility(record) === 'private'
    ? null
    : getVisibilityChip(record);
}
