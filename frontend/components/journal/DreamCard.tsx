import {isActiveJob} from '@moonwake/contracts/generationJobs';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Chip from '@/components/common/Chip';
import MatchedText from '@/components/common/MatchedText';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import MediaThumbnail from '@/components/media/MediaThumbnail';
import {useIsOffline} from '@/hooks/useAccount';
import {getLatestFields} from '@/sync/record/record';
import type {DreamRecord} from '@/sync/record/types';
import {formatShortDate} from '@/utils/dates';
import {isReadyItem} from '@/utils/mediaItems';
import {createExcerpt} from '@/utils/textSearch';

import {
  describeMissingText,
  formatVoiceDuration,
  getRecordTitle,
  listLabels,
  listStatusChips,
} from './describeRecord';

const MAX_LABEL_COUNT = 4;
const THUMBNAIL_SIZE = 72;

type Props = {record: DreamRecord; searchTerms?: string[]; onPress: () => void};

export default function DreamCard({
  record,
  searchTerms = [],
  onPress,
}: Props): ReactElement {
  const isOffline = useIsOffline();
  const fields = getLatestFields(record);
  const title = getRecordTitle(record, fields);
  const excerpt = createExcerpt(fields.body, searchTerms);
  const voiceDuration = excerpt ? formatVoiceDuration(record) : null;
  const statusChips = listStatusChips(record);
  const media = record.snapshot?.media ?? [];
  const coverItem = media.find(isReadyItem) ?? media.find(isActiveJob);
  // A search shows every label, because any of them can be the match.
  const labels = listLabels(record, fields).slice(
    0,
    searchTerms.length > 0 ? undefined : MAX_LABEL_COUNT,
  );

  return (
    <Touchable testID="dream-card" onPress={onPress}>
      <Card className="gap-0.5 px-4 py-3.5">
        <View className="flex-row gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="caption" color="onSurfaceVariant">
              {formatShortDate(fields.dreamDate)}
              {voiceDuration !== null && ` · Voice ${voiceDuration}`}
            </Text>
            {title !== null && (
              <MatchedText
                text={title}
                terms={searchTerms}
                weight="semibold"
                numberOfLines={2}
              />
            )}
            <MatchedText
              text={excerpt || describeMissingText(record, isOffline)}
              terms={excerpt ? searchTerms : []}
              variant={title ? 'small' : 'body'}
              color={title ? 'onSurfaceVariant' : 'onSurface'}
              numberOfLines={2}
            />
          </View>
          {coverItem && (
            <MediaThumbnail item={coverItem} size={THUMBNAIL_SIZE} />
          )}
        </View>
        {statusChips.length + labels.length > 0 && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {statusChips.map(chip => (
              <Chip key={chip.label} {...chip} />
            ))}
            {labels.map(label => (
              <Chip key={label} label={label} searchTerms={searchTerms} />
            ))}
          </View>
        )}
      </Card>
    </Touchable>
  );
}
