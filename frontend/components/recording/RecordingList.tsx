import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import Dialog from '@/components/common/Dialog';
import type {Recording} from '@/sync/record/types';

import RecordingPlayer from './RecordingPlayer';
import TranscriptStatusLine from './TranscriptStatusLine';

function getDeletionMessage({transcriptStatus}: Recording): string {
  return transcriptStatus === 'appended'
    ? 'Only the audio is deleted. What is written in your dream stays.'
    : 'It hasn’t been written out, so what you said will be lost.';
}

type Props = {
  recordId: string;
  recordings: Recording[];
  onDelete?: (recordingId: string) => void;
};

export default function RecordingList({
  recordId,
  recordings,
  onDelete,
}: Props): ReactElement | null {
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const deletingRecording = recordings.find(({id}) => id === deletingId);
  if (recordings.length === 0) {
    return null;
  }
  return (
    <View className="gap-1">
      <TranscriptStatusLine recordId={recordId} recordings={recordings} />
      {recordings.map((recording, index) => (
        <RecordingPlayer
          key={recording.id}
          recording={recording}
          name={`recording ${index + 1}`}
          onDelete={onDelete && (() => setDeletingId(recording.id))}
        />
      ))}
      {deletingRecording && (
        <Dialog
          title="Delete this recording?"
          message={getDeletionMessage(deletingRecording)}
          confirmLabel="Delete recording"
          isDestructive
          onConfirm={() => onDelete?.(deletingRecording.id)}
          onDismiss={() => setDeletingId(null)}
        />
      )}
    </View>
  );
}
