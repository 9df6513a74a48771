import {useLayoutEffect, useRef} from 'react';

import {appendParagraph} from '@/utils/appendParagraph';

/** An upper bound on the time that a keystroke takes to reach JavaScript. */
const KEYSTROKE_LATENCY_MS = 500;

type RecentAppend = {typedText: string; transcript: string; time: number};

function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

function isKeystrokeOnPreviousText(
  text: string,
  {typedText, transcript, time}: RecentAppend,
): boolean {
  return (
    Date.now() - time < KEYSTROKE_LATENCY_MS &&
    !text.includes(transcript.slice(0, Math.ceil(transcript.length / 2))) &&
    Math.abs(countWords(text) - countWords(typedText)) <= 1
  );
}

/**
 * Returns the text box's change handler. A native input ignores a new `value`
 * while a keystroke is in flight, so that keystroke's text lacks a transcript
 * that has just been appended. The handler appends it again.
 */
export function useBodyInput(
  body: string,
  onChange: (body: string) => void,
): (text: string) => void {
  const knownBody = useRef(body);
  const recentAppend = useRef<RecentAppend | null>(null);

  useLayoutEffect(() => {
    const typedText = knownBody.current;
    if (body !== typedText) {
      recentAppend.current = {
        typedText,
        transcript: body.slice(typedText.trimEnd().length).trim(),
        time: Date.now(),
      };
      knownBody.current = body;
    }
  }, [body]);

  return text => {
    const append = recentAppend.current;
    const isStale = append !== null && isKeystrokeOnPreviousText(text, append);
    recentAppend.current = isStale
      ? {...append, typedText: text, time: Date.now()}
      : null;
    knownBody.current = isStale
      ? appendParagraph(text, append.transcript)
      : text;
    onChange(knownBody.current);
  };
}
