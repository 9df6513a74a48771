import type {AnalysisContent, AnalysisScope} from '@moonwake/contracts/coach';
import type {DreamTheme} from '@moonwake/contracts/themes';

export type SafetyChecker = {
  /** Rejects if it obtains no verdict. A rejection is never an approval. */
  isTextAllowed: (text: string) => Promise<boolean>;
};

export type ThemeExtractor = {
  /** Resolves to 1 to `MAX_THEME_COUNT` distinct themes. */
  extractThemes: (text: string) => Promise<DreamTheme[]>;
};

export type DreamAnalyzer = {
  analyzeDreams: (
    request: {scope: AnalysisScope; text: string},
    signal?: AbortSignal,
  ) => Promise<AnalysisContent>;
};

export type RecapScriptGenerator = {
  /** Resolves to one caption for each text. In order, they form one story. */
  generateCaptions: (dreamTexts: string[]) => Promise<string[]>;
};

export type ImageGenerator = {
  /** Resolves to unvalidated bytes. Pass them to `encodeGeneratedImage`. */
  generateImage: (prompt: string, signal?: AbortSignal) => Promise<Buffer>;
};

export type FaceInserter = {
  /** `scene` and `face` are JPEG. Resolves to unvalidated bytes. */
  insertFace: (
    request: {prompt: string; scene: Buffer; face: Buffer},
    signal?: AbortSignal,
  ) => Promise<Buffer>;
};

/** `clip` is an H.264 MP4, and `poster` is an early frame of it. */
export type GeneratedVideo = {clip: Buffer; poster: Buffer};

export type VideoGenerator = {
  generateVideo: (
    prompt: string,
    signal?: AbortSignal,
  ) => Promise<GeneratedVideo>;
};

/** A null adapter is an unconfigured capability. */
export type InferenceAdapters = {
  safetyChecker: SafetyChecker | null;
  themeExtractor: ThemeExtractor | null;
  dreamAnalyzer: DreamAnalyzer | null;
  recapScriptGenerator: RecapScriptGenerator | null;
  imageGenerator: ImageGenerator | null;
  faceInserter: FaceInserter | null;
  videoGenerator: VideoGenerator | null;
};
