import type {Dream, RatingName} from '@moonwake/contracts/dream';
import type {
  CreateDreamRequest,
  UpdateDreamRequest,
} from '@moonwake/contracts/dreamRequests';

import type {RequestErrorCode} from '@/utils/requestError';

export type DreamFields = Pick<
  Dream,
  'title' | 'body' | 'dreamDate' | 'tags' | RatingName
>;

/** What the user was looking at when an edit began. */
export type Baseline = Pick<
  Dream,
  'revision' | 'title' | 'body' | 'visibility'
>;

/** Editor state that the user has not saved. */
export type Draft = {
  baseline: Baseline;
  initialFields: DreamFields;
  fields: DreamFields;
  removedRecordingIds: string[];
};

/** Saved edits that the server has not acknowledged. */
export type PendingChanges = {
  baseline: Baseline;
  fields: Partial<DreamFields>;
  removedAudioKeys: string[];
  isDeletion: boolean;
  /** Persisted in advance, so that a restart cannot create two copies. */
  conflictCopyId: string;
};

/** A request that may have reached the server. It is retried unchanged. */
export type Operation =
  | {type: 'create'; request: CreateDreamRequest}
  | {type: 'update'; request: UpdateDreamRequest}
  | {type: 'delete'; baseRevision: number};

export type TranscriptStatus =
  'pending' | 'requested' | 'appended' | 'no_speech' | 'failed';

export type Recording = {
  id: string;
  /** Null if another device made the recording. */
  filePath: string | null;
  /** Null until the file is uploaded. */
  audioKey: string | null;
  durationMs: number;
  /** `synced` means that a dream returned by the server listed `audioKey`. */
  stage: 'recording' | 'draft' | 'saved' | 'synced';
  transcriptStatus: TranscriptStatus;
  transcriptFailureCount: number;
};

export type Rejection = {code: RequestErrorCode; field: string | null};

/** Something that the sync queue did, shown until the user dismisses it. */
export type RecordNotice =
  'conflict_copy' | 'deletion_dropped' | 'recording_missing';

/** Everything that the device knows about one dream, stored under one key. */
export type DreamRecord = {
  id: string;
  createdAt: string;
  /** The newest state that the server has returned. */
  snapshot: Dream | null;
  isDeletedOnServer: boolean;
  changes: PendingChanges | null;
  operation: Operation | null;
  draft: Draft | null;
  /** The recordings that this device added, in recording order. */
  localRecordings: Recording[];
  /** Set while the server refuses `changes`. An edit or a retry clears it. */
  rejection: Rejection | null;
  notice: RecordNotice | null;
  /** The most recent conflict copy that was made of this record. */
  lastCopyId: string | null;
  /** Set while the server's visibility may differ from the snapshot's. */
  unconfirmedVisibilityRequestId?: string;
};
