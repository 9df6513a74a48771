import type {MediaItem} from '@moonwake/contracts/media';
import type {ReactElement} from 'react';

import type {DreamActions} from '@/hooks/generation/useDreamActions';

import FaceSourcePicker from './FaceSourcePicker';
import QuotaButton from './QuotaButton';
import RefusalMessage from './RefusalMessage';
import StylePicker from './StylePicker';

type Props = {actions: DreamActions; media: MediaItem[]};

/** Dream Detail's main button, with the notices and sheets of every action. */
export default function GenerationFooter({
  actions,
  media,
}: Props): ReactElement {
  const {draftRequest, submitRequest, discardDraftRequest} = actions;
  const handleGenerateImage = (): void => actions.startAction('image');
  return (
    <>
      <RefusalMessage state={actions.refusalState} />
      <QuotaButton
        quota="images"
        label="Generate image"
        icon="sparkles"
        isBusy={actions.busyAction === 'image'}
        onPress={handleGenerateImage}
      />
      {draftRequest?.kind === 'face_image' && (
        <FaceSourcePicker
          media={media}
          onConfirm={sourceMediaId =>
            submitRequest({...draftRequest, sourceMediaId})
          }
          onGenerateImage={handleGenerateImage}
          onDismiss={discardDraftRequest}
        />
      )}
      {draftRequest && draftRequest.kind !== 'face_image' && (
        <StylePicker
          kind={draftRequest.kind}
          onConfirm={style => submitRequest({...draftRequest, style})}
          onDismiss={discardDraftRequest}
        />
      )}
    </>
  );
}
