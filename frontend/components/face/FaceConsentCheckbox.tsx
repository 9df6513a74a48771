import type {ReactElement} from 'react';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import type {FacePhotoForm} from '@/hooks/face/useFacePhotoForm';

type Props = {form: FacePhotoForm};

export default function FaceConsentCheckbox({form}: Props): ReactElement {
  const {hasConsent, isBusy, setHasConsent} = form;
  return (
    <Touchable
      role="checkbox"
      aria-checked={hasConsent}
      disabled={isBusy}
      className="min-h-11 flex-row items-center gap-3"
      onPress={() => setHasConsent(!hasConsent)}
    >
      <Icon
        name={hasConsent ? 'checkbox' : 'square-outline'}
        size={26}
        color="primary"
      />
      <Text variant="small" className="flex-1">
        This is my own face. I agree to Moonwake storing this photo and using it
        in the images I ask for, which are shown with any dream I share.
      </Text>
    </Touchable>
  );
}
