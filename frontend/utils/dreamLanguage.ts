import {getLocales} from 'expo-localization';

import {LANGUAGE_NAMES} from '@/constants/languages';

/** Device language codes that Whisper spells differently. */
const LANGUAGE_ALIASES: Record<string, string> = {
  nb: 'no',
  nn: 'no',
  fil: 'tl',
  iw: 'he',
  in: 'id',
};

/** Returns the code to send for `dreamLanguage`, or null for detection. */
export function resolveTranscriptionLanguage(
  dreamLanguage: string,
): string | null {
  const code =
    dreamLanguage === 'device'
      ? (getLocales()[0]?.languageCode ?? '')
      : dreamLanguage;
  const whisperCode = LANGUAGE_ALIASES[code] ?? code;
  return LANGUAGE_NAMES.has(whisperCode) ? whisperCode : null;
}

export function formatDreamLanguage(dreamLanguage: string): string {
  return (
    LANGUAGE_NAMES.get(resolveTranscriptionLanguage(dreamLanguage) ?? '') ??
    'Automatic'
  );
}

export function listDreamLanguageOptions(): {value: string; label: string}[] {
  return [
    {
      value: 'device',
      label: `Same as this phone (${formatDreamLanguage('device')})`,
    },
    {value: 'detect', label: 'Detect automatically'},
    ...Array.from(LANGUAGE_NAMES, ([value, label]) => ({value, label})),
  ];
}
