import {PUSH_TEXTS, type PushEvent} from '@moonwake/contracts/push';
import {router, usePathname} from 'expo-router';
import {useEffect, useEffectEvent, useRef} from 'react';

import type {PushListener} from '@/adapters/push/types';

import {RELATIONSHIPS_QUERY_KEY} from '../friends/useRelationships';
import {RECAPS_QUERY_KEY} from '../recaps/useRecaps';
import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';
import {useSnackbar} from '../useSnackbar';

function openEventScreen(event: PushEvent): void {
  router.navigate(
    event.type === 'recap_ready' ? `/recaps?id=${event.recapId}` : '/friends',
  );
}

/** Opens a tapped notification. A tap during a recording waits until the editor closes. */
export function usePushEvents(): void {
  const {push} = useRuntime().adapters;
  const {queryClient, recorderStore} = useAccount();
  const {showSnackbar} = useSnackbar();
  const isEditorOpen = usePathname().endsWith('/edit');
  const deferredEventRef = useRef<PushEvent>(null);

  const handleDelivery = useEffectEvent<PushListener>(({event, isTapped}) => {
    void queryClient.invalidateQueries({
      queryKey:
        event.type === 'recap_ready'
          ? RECAPS_QUERY_KEY
          : RELATIONSHIPS_QUERY_KEY,
    });
    if (!isTapped) {
      if (!isEditorOpen) {
        showSnackbar(PUSH_TEXTS[event.type].title);
      }
    } else if (recorderStore.getState().phase === 'idle') {
      openEventScreen(event);
    } else {
      deferredEventRef.current = event;
    }
  });

  useEffect(() => push.onReceive(delivery => handleDelivery(delivery)), [push]);

  useEffect(() => {
    if (!isEditorOpen && deferredEventRef.current) {
      openEventScreen(deferredEventRef.current);
      deferredEventRef.current = null;
    }
  }, [isEditorOpen]);
}
