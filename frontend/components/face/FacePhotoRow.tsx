import {router} from 'expo-router';
import type {ReactElement} from 'react';

import ListRow from '@/components/common/ListRow';
import {useUser} from '@/hooks/useAccount';

export default function FacePhotoRow(): ReactElement {
  const {facePhotoKey} = useUser();
  return (
    <ListRow
      label="Face photo"
      value={facePhotoKey ? 'Added' : 'Not added'}
      onPress={() => router.navigate('/settings/face')}
    />
  );
}
