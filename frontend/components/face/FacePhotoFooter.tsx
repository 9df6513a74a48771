import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import type {FacePhotoForm} from '@/hooks/face/useFacePhotoForm';

import FaceConsentCheckbox from './FaceConsentCheckbox';

type Props = {form: FacePhotoForm};

export default function FacePhotoFooter({form}: Props): ReactElement {
  const {hasConsent, isBusy} = form;
  if (!form.unsavedPhoto) {
    return (
      <>
        <Button
          label="Take a photo"
          icon="camera-outline"
          isDisabled={isBusy}
          onPress={() => form.pickPhoto('camera')}
        />
        <Button
          label="Choose from library"
          icon="images-outline"
          variant="outline"
          isDisabled={isBusy}
          onPress={() => form.pickPhoto('library')}
        />
      </>
    );
  }
  return (
    <>
      <FaceConsentCheckbox form={form} />
      <Button
        label="Save photo"
        isDisabled={!hasConsent}
        isBusy={isBusy}
        onPress={form.savePhoto}
      />
      <Button
        label="Use a different photo"
        variant="text"
        isDisabled={isBusy}
        onPress={form.discardPhoto}
      />
    </>
  );
}
