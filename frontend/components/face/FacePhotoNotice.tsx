import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import type {FacePhotoForm} from '@/hooks/face/useFacePhotoForm';
import {useRuntime} from '@/hooks/useRuntime';
import {explainRequestError} from '@/utils/generationMessages';
import {hasErrorCode} from '@/utils/requestError';

type Props = {form: FacePhotoForm};

export default function FacePhotoNotice({
  form: {error, isCameraDenied},
}: Props): ReactElement | null {
  const {openSettings} = useRuntime().adapters;
  if (hasErrorCode(error, 'unsupported_media_type', 'payload_too_large')) {
    return (
      <Notice
        title="We can’t use that photo"
        message="It’s too large or couldn’t be read. Try another one."
      />
    );
  }
  if (error) {
    return <Notice {...explainRequestError(error, 'media')} />;
  }
  return isCameraDenied ? (
    <Notice
      title="The camera is off"
      message="Allow it in Settings, or choose a photo instead."
      actions={[{label: 'Open Settings', onPress: () => void openSettings()}]}
    />
  ) : null;
}
