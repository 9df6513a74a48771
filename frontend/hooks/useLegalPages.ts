import {openURL} from 'expo-linking';

import {useRuntime} from './useRuntime';
import {useSnackbar} from './useSnackbar';

export function useLegalPages(): {
  openTerms: () => void;
  openPrivacyPolicy: () => void;
} {
  const {apiBaseUrl} = useRuntime().adapters;
  const {showSnackbar} = useSnackbar();

  function openPage(path: string): void {
    openURL(apiBaseUrl + path).catch(() =>
      showSnackbar('Couldn’t open the page.'),
    );
  }

  return {
    openTerms: () => openPage('/legal/terms'),
    openPrivacyPolicy: () => openPage('/legal/privacy'),
  };
}
