import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import OptionRow from '@/components/common/OptionRow';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import Sheet from '@/components/common/Sheet';
import Text from '@/components/common/Text';
import {REPORT_REASONS} from '@/constants/sharing';
import {useReportPost} from '@/hooks/feed/useReportPost';

type Props = {postId: string; onReported: () => void; onDismiss: () => void};

export default function ReportSheet({
  postId,
  onReported,
  onDismiss,
}: Props): ReactElement {
  const [selectedReason, setSelectedReason] = useState('');
  const report = useReportPost(postId);
  const handleSubmit = (): void =>
    report.mutate(selectedReason, {onSuccess: onReported});

  return (
    <Sheet title="Report this dream" onDismiss={onDismiss}>
      <Text color="onSurfaceVariant">
        You won’t see it again, and its author won’t be told who reported it.
      </Text>
      <View role="radiogroup" aria-label="Reason">
        {REPORT_REASONS.map(reason => (
          <OptionRow
            key={reason}
            label={reason}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <RequestErrorNotice error={report.error} onRetry={handleSubmit} />
      <Button
        label="Send report"
        isDisabled={selectedReason === ''}
        isBusy={report.isPending}
        onPress={handleSubmit}
      />
    </Sheet>
  );
}
