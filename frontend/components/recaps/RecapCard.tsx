import {isActiveJob, JOB_ERRORS} from '@moonwake/contracts/generationJobs';
import type {Recap} from '@moonwake/contracts/recap';
import type {ReactElement} from 'react';

import Card from '@/components/common/Card';
import StatusLine from '@/components/common/StatusLine';
import Text from '@/components/common/Text';
import MediaPreview from '@/components/media/MediaPreview';
import {formatMonth} from '@/utils/dates';
import {isReadyItem} from '@/utils/mediaItems';

type Props = {recap: Recap; onPlay: () => void};

export default function RecapCard({recap, onPlay}: Props): ReactElement {
  const failureMessage =
    recap.error === JOB_ERRORS.safetyRefused
      ? 'This month’s dreams can’t be visualised.'
      : 'Sorry, we couldn’t make this film.';
  return (
    <Card className="mb-2.5 gap-2.5 p-3">
      <Text role="heading" variant="heading" className="px-1">
        {formatMonth(recap.month)}
      </Text>
      {isReadyItem(recap) && <MediaPreview item={recap} onPress={onPlay} />}
      {recap.captions.length > 0 && (
        <Text variant="small" color="onSurfaceVariant" className="px-1">
          {recap.captions.join(' ')}
        </Text>
      )}
      {isActiveJob(recap) && (
        <StatusLine message="Joining your dreams into one story…" />
      )}
      {recap.status === 'failed' && (
        <StatusLine icon="alert-circle-outline" message={failureMessage} />
      )}
    </Card>
  );
}
