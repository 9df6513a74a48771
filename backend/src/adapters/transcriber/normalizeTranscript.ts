import {
  collapseWhitespace,
  removeUnstorableCharacters,
} from '@moonwake/contracts/text';

/** Tokens such as `[BLANK_AUDIO]` and `[Music]`, which are never spoken words. */
const NON_SPEECH_MARKERS = /\[[^[\]]{0,40}\]|[♪♫]/g;
/** Descriptions such as `(wind blowing)`. Speech can have the same form. */
const SOUND_DESCRIPTIONS = /\([^()]*\)|\*[^*]*\*/g;
/** What Whisper models output for silence or noise, without punctuation. */
const SILENCE_HALLUCINATIONS =
  /thank(s| you)( so much| very much)?( for watching)?|you/g;

function hasSpeech(text: string): boolean {
  const remainingText = text
    .toLowerCase()
    .replace(SOUND_DESCRIPTIONS, '')
    .replace(SILENCE_HALLUCINATIONS, '');
  return /[\p{L}\p{N}]/u.test(remainingText);
}

/** Returns the spoken text on one line, or `''` if `rawText` has none. */
export function normalizeTranscript(rawText: string): string {
  const text = collapseWhitespace(
    removeUnstorableCharacters(rawText).replace(NON_SPEECH_MARKERS, ' '),
  );
  return hasSpeech(text) ? text : '';
}
