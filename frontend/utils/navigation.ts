import {router} from 'expo-router';

/** A screen that was opened by a link has no history to return to. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function openDream(dreamId: string): void {
  router.navigate(`/dream/${dreamId}`);
}

export function openEditor(dreamId: string): void {
  router.navigate(`/dream/${dreamId}/edit`);
}
