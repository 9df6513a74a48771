import {collapseWhitespace} from '@moonwake/contracts/text';

import type {ChipProps} from '@/components/common/Chip';
import {getSharingChip} from '@/components/sharing/visibilityChip';
import {hasModifiedDraft, hasSavedDream} from '@/sync/record/record';
import {
  hasFailedTranscript,
  listLatestRecordings,
} from '@/sync/record/recordings';
import {getSyncStatus, type SyncStatus} from '@/sync/record/syncStatus';
import type {DreamFields, DreamRecord} from '@/sync/record/types';
import {formatDuration} from '@/utils/duration';

export const PENDING_CHIP: ChipProps = {
  label: 'Pending sync',
  icon: 'time-outline',
  tone: 'warning',
};

function createProblemChip(label: string): ChipProps {
  return {label, icon: 'alert-circle-outline', tone: 'warning'};
}

const CHIPS_BY_STATUS: Record<SyncStatus, ChipProps | null> = {
  synced: null,
  uploading: PENDING_CHIP,
  transcribing: PENDING_CHIP,
  sending: PENDING_CHIP,
  text_too_short: createProblemChip('Needs a few words'),
  text_too_long: createProblemChip('Too long to sync'),
  too_many_recordings: createProblemChip('Too many recordings'),
  rejected: createProblemChip('Couldn’t sync'),
};

export function listStatusChips(record: DreamRecord): ChipProps[] {
  const draftLabel = hasSavedDream(record) ? 'Unsaved changes' : 'Draft';

  const chips: (ChipProps | null)[] = [
    hasModifiedDraft(record)
      ? {label: draftLabel, icon: 'create-outline', tone: 'warning'}
      : null,
    CHIPS_BY_STATUS[getSyncStatus(record)],
    hasFailedTranscript(listLatestRecordings(record))
      ? createProblemChip('Not transcribed')
      : null,
    record.notice === 'conflict_copy'
      ? {label: 'Copy', icon: 'copy-outline', tone: 'warning'}
      : null,
    record.notice === 'deletion_dropped'
      ? createProblemChip('Not deleted')
      : null,
    getSharingChip(record),
  ];
  return chips.filter(chip => chip !== null);
}

/** Returns the user's tags followed by the extracted themes. */
export function listLabels(record: DreamRecord, {tags}: DreamFields): string[] {
  return [...new Set([...tags, ...(record.snapshot?.themes ?? [])])];
}

/** Returns the total length of the recordings, or null if there are none. */
export function formatVoiceDuration(record: DreamRecord): string | null {
  const recordings = listLatestRecordings(record);
  const totalMs = recordings.reduce((sum, {durationMs}) => sum + durationMs, 0);
  return recordings.length > 0 ? formatDuration(totalMs) : null;
}

/** Returns null for an untitled dream with text, which is shown by that text. */
export function getRecordTitle(
  record: DreamRecord,
  {title, body}: DreamFields,
): string | null {
  if (title?.trim()) {
    return collapseWhitespace(title);
  }
  if (body.trim()) {
    return null;
  }
  const voiceDuration = formatVoiceDuration(record);
  return voiceDuration ? `Voice dream · ${voiceDuration}` : 'Unfinished dream';
}

/** Stands in for the text of a dream that has none yet. */
export function describeMissingText(
  record: DreamRecord,
  isOffline: boolean,
): string {
  const status = getSyncStatus(record);
  if (status !== 'uploading' && status !== 'transcribing') {
    return 'Open it to add a few words.';
  }
  if (isOffline) {
    return 'We’ll write it out once you’re online.';
  }
  return status === 'uploading' ? 'Uploading your recording…' : 'Transcribing…';
}
