import type {ReactElement} from 'react';

import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import FacePhotoFooter from '@/components/face/FacePhotoFooter';
import FacePhotoNotice from '@/components/face/FacePhotoNotice';
import FacePhotoTerms from '@/components/face/FacePhotoTerms';
import FacePortrait from '@/components/face/FacePortrait';
import SavedFacePhoto from '@/components/face/SavedFacePhoto';
import {useFacePhotoForm} from '@/hooks/face/useFacePhotoForm';
import {useUser} from '@/hooks/useAccount';
import {navigateBack} from '@/utils/navigation';

export default function FacePhotoRoute(): ReactElement {
  const {facePhotoKey, faceConsentAt} = useUser();
  const form = useFacePhotoForm(navigateBack);
  return (
    <Screen>
      <NavigationBar />
      <ScrollPage
        footer={
          <>
            <FacePhotoNotice form={form} />
            <FacePhotoFooter form={form} />
          </>
        }
      >
        <PageTitle
          title="Face photo"
          description="Appear in your own dream images. A clear, well-lit photo from the front works best."
        />
        <FacePortrait
          storageKey={facePhotoKey}
          unsavedUri={form.unsavedPhoto?.uri}
        />
        {faceConsentAt !== null && !form.unsavedPhoto && (
          <SavedFacePhoto
            consentTime={faceConsentAt}
            onDelete={form.deletePhoto}
          />
        )}
        <FacePhotoTerms />
      </ScrollPage>
    </Screen>
  );
}
