import type {ReactElement} from 'react';

import Card from '@/components/common/Card';
import RankedBars from '@/components/common/RankedBars';
import Text from '@/components/common/Text';
import type {LabelCount} from '@/store/insights';

type Props = {
  title: string;
  emptyMessage: string;
  rows: LabelCount[];
  onSelect: (label: string) => void;
};

export default function TopLabelsCard({
  title,
  emptyMessage,
  rows,
  onSelect,
}: Props): ReactElement {
  return (
    <Card className="px-4 pb-1.5 pt-3.5">
      <Text role="heading" weight="bold">
        {title}
      </Text>
      {rows.length > 0 ? (
        <RankedBars rows={rows} onSelect={onSelect} />
      ) : (
        <Text variant="small" color="onSurfaceVariant" className="py-2">
          {emptyMessage}
        </Text>
      )}
    </Card>
  );
}
