import type {Config} from '../../config';
import {createDreamAnalyzer} from './dreamAnalyzer';
import {createFaceInserter, createImageGenerator} from './imageClient';
import type {InferenceEndpoint} from './inferenceClient';
import {createRecapScriptGenerator} from './recapScriptGenerator';
import {createSafetyChecker} from './safetyChecker';
import {createThemeExtractor} from './themeExtractor';
import type {InferenceAdapters} from './types';
import {createVideoGenerator} from './videoGenerator';

/** Returns null if `<prefix>_URL` is not configured. */
function findEndpoint(
  config: Config,
  prefix: 'TEXT' | 'IMAGE' | 'FACE' | 'VIDEO',
): InferenceEndpoint | null {
  const url = config[`${prefix}_URL`];
  return url
    ? {
        url,
        model: config[`${prefix}_MODEL`],
        apiKey: config[`${prefix}_API_KEY`],
      }
    : null;
}

export function createInferenceAdapters(config: Config): InferenceAdapters {
  const text = findEndpoint(config, 'TEXT');
  const image = findEndpoint(config, 'IMAGE');
  const face = findEndpoint(config, 'FACE');
  const video = findEndpoint(config, 'VIDEO');
  return {
    safetyChecker: text && createSafetyChecker(text),
    themeExtractor: text && createThemeExtractor(text),
    dreamAnalyzer: text && createDreamAnalyzer(text),
    recapScriptGenerator: text && createRecapScriptGenerator(text),
    imageGenerator: image && createImageGenerator(image),
    faceInserter: face && createFaceInserter(face),
    videoGenerator: video && createVideoGenerator(video),
  };
}
