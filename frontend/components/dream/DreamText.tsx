import type {ReactElement} from 'react';
import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import Text from '@/components/common/Text';
import {
  getRecordTitle,
  listLabels,
  PENDING_CHIP,
} from '@/components/journal/describeRecord';
import {useIsOffline} from '@/hooks/useAccount';
import {getSavedFields} from '@/sync/record/record';
import {isSyncInProgress} from '@/sync/record/syncStatus';
import type {DreamRecord} from '@/sync/record/types';
import {formatLongDate} from '@/utils/dates';

type Props = {record: DreamRecord};

export default function DreamText({record}: Props): ReactElement {
  const isOffline = useIsOffline();
  const fields = getSavedFields(record);
  const title = getRecordTitle(record, fields);
  const dateLabel = formatLongDate(fields.dreamDate);
  const labels = listLabels(record, fields);

  return (
    <View className="gap-3">
      <View className="gap-0.5">
        {title !== null && (
          <Text variant="caption" color="onSurfaceVariant">
            {dateLabel}
          </Text>
        )}
        <Text role="heading" variant="subtitle">
          {title ?? dateLabel}
        </Text>
      </View>
      {isSyncInProgress(record) && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Chip {...PENDING_CHIP} />
          <Text variant="small" color="onSurfaceVariant">
            {isOffline
              ? 'Saved here until you’re online'
              : 'Saved on this phone'}
          </Text>
        </View>
      )}
      {fields.body !== '' && (
        <Text variant="dream" selectable>
          {fields.body}
        </Text>
      )}
      {labels.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {labels.map(label => (
            <Chip key={label} label={label} />
          ))}
        </View>
      )}
    </View>
  );
}
