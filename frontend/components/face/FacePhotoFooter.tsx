import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import type {FacePhotoForm} from '@/hooks/face/useFacePhotoForm';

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
      <Touchable
        role="checkbox"
        aria-checked={hasConsent}
        disabled={isBusy}
        className="min-h-11 flex-row items-center gap-3"
        onPress={() => form.setHasConsent(!hasConsent)}
      >
        <Icon
          name={hasConsent ? 'checkbox' : 'square-outline'}
          size={26}
          color="primary"
        />
        <Text variant="small" className="flex-1">
          This is my own face. I agree to Moonwake storing this photo and using
          it in the images I ask for.
        </Text>
      </Touchable>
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
