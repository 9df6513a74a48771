import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import Text from '@/components/common/Text';
import {useDataExport} from '@/hooks/profile/useDataExport';

export default function ExportCard(): ReactElement {
  const dataExport = useDataExport();

  return (
    <Card className="gap-3 p-4">
      <Text role="heading" variant="heading">
        Take a copy
      </Text>
      <Text variant="small" color="onSurfaceVariant">
        One JSON file with your dreams, ratings, coach analyses and account
        details, including dreams that haven’t synced. Audio, images and videos
        are listed but not included.
      </Text>
      <RequestErrorNotice
        error={dataExport.error}
        onRetry={() => dataExport.mutate()}
      />
      <Button
        label="Export my data"
        icon="share-outline"
        isBusy={dataExport.isPending}
        onPress={() => dataExport.mutate()}
      />
    </Card>
  );
}
