import type {ReactElement} from 'react';
import {View} from 'react-native';

import StatusLine from '@/components/common/StatusLine';
import TextLink from '@/components/common/TextLink';
import {useAccount, useIsOffline} from '@/hooks/useAccount';
import {useSnackbar} from '@/hooks/useSnackbar';
import {
  hasFailedTranscript,
  isAwaitingTranscript,
} from '@/sync/record/recordings';
import type {Recording} from '@/sync/record/types';

type Props = {recordId: string; recordings: Recording[]};

export default function TranscriptStatusLine({
  recordId,
  recordings,
}: Props): ReactElement | null {
  const {journal} = useAccount();
  const {showStorageError} = useSnackbar();
  const isOffline = useIsOffline();

  if (recordings.some(isAwaitingTranscript)) {
    return isOffline ? (
      <StatusLine
        icon="cloud-offline-outline"
        message="We’ll write it out once you’re online."
      />
    ) : (
      <StatusLine message="Transcribing…" />
    );
  }
  if (hasFailedTranscript(recordings)) {
    return (
      <View className="flex-row items-center justify-between gap-3">
        <StatusLine
          icon="alert-circle-outline"
          message="We couldn’t write it out. The recording is kept."
        />
        <TextLink
          label="Retry"
          onPress={() =>
            void journal.retryRecord(recordId).catch(showStorageError)
          }
        />
      </View>
    );
  }
  if (recordings.at(-1)?.transcriptStatus === 'no_speech') {
    return (
      <StatusLine
        icon="ear-outline"
        message="We didn’t hear any words. The recording is kept."
      />
    );
  }
  return null;
}
