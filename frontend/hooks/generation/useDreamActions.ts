import type {MediaItem, MediaRequest} from '@moonwake/contracts/media';
import {
  findQuotaRefusal,
  QUOTA_NAMES_BY_MEDIA_KIND,
  type QuotaRefusal,
} from '@moonwake/contracts/quotas';
import {useMutation} from '@tanstack/react-query';
import {router, useNavigation} from 'expo-router';
import {useState} from 'react';

import {fetchAnalyses} from '@/services/coachApi';
import type {DreamRecord} from '@/sync/record/types';
import {UNSYNCED_DREAM_EXPLANATION} from '@/utils/generationMessages';

import {useStartAnalysis} from '../coach/useAnalyses';
import {useAccount, useIsOffline, useUser} from '../useAccount';
import {useUsage} from '../useUsage';
import {useMediaRequest, type MediaSubmission} from './useMediaRequest';
import {useRefusal, type RefusalState} from './useRefusal';

export type DreamAction = MediaRequest['kind'] | 'coach';

type ActionRequest = {action: DreamAction; failedMediaId?: string};

export type DreamActions = {
  refusalState: RefusalState;
  busyAction: DreamAction | null;
  /** A request whose style or source image the user is choosing. */
  draftRequest: MediaSubmission | null;
  startAction: (action: DreamAction) => void;
  submitRequest: (request: MediaSubmission) => void;
  discardDraftRequest: () => void;
  retryItem: (item: MediaItem) => void;
};

/** These checks only spare the user a pointless picker. The server decides. */
export function useDreamActions(record: DreamRecord): DreamActions {
  const {client} = useAccount();
  const {facePhotoKey} = useUser();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const usageQuery = useUsage();
  const refusalState = useRefusal();
  const mediaRequest = useMediaRequest(record.id, refusalState);
  const startAnalysis = useStartAnalysis(record.id);
  const [draftRequest, setDraftRequest] = useState<MediaSubmission | null>(
    null,
  );

  async function checkQuota(
    kind: MediaRequest['kind'],
  ): Promise<QuotaRefusal | null> {
    const quotaNames = QUOTA_NAMES_BY_MEDIA_KIND[kind];
    if (usageQuery.data && !findQuotaRefusal(usageQuery.data, quotaNames)) {
      return null;
    }
    // A refusal is never based on cached figures.
    const {data} = await usageQuery.refetch({throwOnError: true});
    return data ? findQuotaRefusal(data, quotaNames) : null;
  }

  async function prepareMediaRequest(request: MediaSubmission): Promise<void> {
    const refusal = await checkQuota(request.kind);
    const isInTier = refusal?.limit !== 0;
    if (request.kind === 'face_image' && isInTier && !facePhotoKey) {
      router.navigate('/settings/face');
    } else if (refusal) {
      refusalState.setRefusal(refusal);
    } else {
      setDraftRequest(request);
    }
  }

  async function openCoach(): Promise<void> {
    if ((await fetchAnalyses(client, record.id)).length === 0) {
      await startAnalysis();
    }
    if (navigation.isFocused()) {
      router.navigate(`/dream/${record.id}/coach`);
    }
  }

  const preparation = useMutation({
    async mutationFn({action, failedMediaId}: ActionRequest) {
      refusalState.setRefusal(null);
      if (isOffline) {
        // Rejects unless the connection has returned.
        await usageQuery.refetch({throwOnError: true});
      }
      if (record.changes) {
        refusalState.setRefusal(UNSYNCED_DREAM_EXPLANATION);
      } else if (action === 'coach') {
        await openCoach();
      } else {
        await prepareMediaRequest({kind: action, failedMediaId});
      }
    },
    onError: (error, {action}) =>
      refusalState.showRequestError(
        error,
        action === 'coach' ? 'coach' : 'media',
      ),
  });

  const preparedAction = preparation.isPending
    ? preparation.variables.action
    : null;
  const busyAction = mediaRequest.isPending
    ? mediaRequest.variables.kind
    : preparedAction;

  return {
    refusalState,
    busyAction,
    draftRequest,
    discardDraftRequest: () => setDraftRequest(null),
    startAction(action) {
      if (!busyAction) {
        setDraftRequest(null);
        preparation.mutate({action});
      }
    },
    submitRequest(request) {
      setDraftRequest(null);
      mediaRequest.mutate(request);
    },
    retryItem({id, kind, style}) {
      if (busyAction || kind === 'recap') {
        return;
      }
      if (kind === 'face_image' || record.changes) {
        preparation.mutate({action: kind, failedMediaId: id});
      } else {
        mediaRequest.mutate({kind, style, failedMediaId: id});
      }
    },
  };
}
