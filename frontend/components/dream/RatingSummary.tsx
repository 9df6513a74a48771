import {RATING_NAMES} from '@moonwake/contracts/dream';
import {MAX_RATING} from '@moonwake/contracts/limits';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import {RATING_LABELS} from '@/constants/ratings';
import type {DreamFields} from '@/sync/record/types';

type Props = {fields: DreamFields};

export default function RatingSummary({fields}: Props): ReactElement {
  return (
    <Card className="flex-row px-1 py-2.5">
      {RATING_NAMES.map(name => {
        const rating = fields[name];
        const {label, shortLabel} = RATING_LABELS[name];
        return (
          <View
            key={name}
            accessible
            aria-label={`${label}: ${rating ? `${rating} of ${MAX_RATING}` : 'Not rated'}`}
            className="grow items-center"
          >
            <Text
              variant="heading"
              color={rating ? 'onSurface' : 'onSurfaceVariant'}
            >
              {rating ?? '–'}
              {rating !== null && (
                <Text
                  variant="caption"
                  weight="semibold"
                  color="onSurfaceVariant"
                >
                  /{MAX_RATING}
                </Text>
              )}
            </Text>
            <Text
              variant="caption"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1.3}
            >
              {shortLabel}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
