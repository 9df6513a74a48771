const MAX_LINE_WIDTH = 58;
const MAX_LINE_COUNT = 4;
const WIDE_CHARACTERS =
  /[\p{Script=Han}\p{Script=Hangul}\u3000-\u30FF\uFF00-\uFF60]/gu;
/** The caption font has no emoji, and ffmpeg draws a missing glyph as a box. */
const EMOJI =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F|\u200D/gu;

/** A word of up to 28 narrow characters, or one wide one, with what trails it. */
const WRAP_UNITS = new RegExp(
  `(?:(?:(?!${WIDE_CHARACTERS.source})\\S){1,28}|\\S)[\\p{P}\\p{M}]{0,2} ?`,
  'gu',
);

/** A CJK character is about twice as wide as a Latin one. */
function measureWidth(text: string): number {
  return Array.from(text).length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
}

/** ffmpeg's drawtext does not wrap, so this returns lines that fit the frame. */
export function wrapCaption(caption: string): string[] {
  const text = caption.replace(EMOJI, '').replace(/\s+/g, ' ');
  const lines: string[] = [];
  let currentLine = '';
  for (const [unit] of text.matchAll(WRAP_UNITS)) {
    if (measureWidth((currentLine + unit).trimEnd()) > MAX_LINE_WIDTH) {
      lines.push(currentLine.trimEnd());
      currentLine = '';
    }
    currentLine += unit;
  }
  lines.push(currentLine.trimEnd());
  return lines.length > MAX_LINE_COUNT
    ? [...lines.slice(0, MAX_LINE_COUNT - 1), `${lines[MAX_LINE_COUNT - 1]}…`]
    : lines;
}
