import type {Config} from '@moonwake/backend/config';
import type {Dependencies} from '@moonwake/backend/dependencies';
import {createProductionDependencies} from '@moonwake/backend/productionDependencies';

import type {Fakes} from './fakes/createFakes';
import {fakeReceiptVerifiers} from './fakes/fakeReceiptVerifiers';
import {previewRelyingParty} from './previewRelyingParty';

/** An AI capability uses its production adapter if its URL is configured. */
export function createDevDependencies(
  config: Config,
  fakes: Fakes,
): Dependencies {
  const production = createProductionDependencies(config);
  return {
    ...production,
    mailer: fakes.mail,
    pushSenders: {ios: fakes.push, android: fakes.push},
    receiptVerifiers: fakeReceiptVerifiers,
    relyingParty: production.relyingParty ?? previewRelyingParty,
    transcriber: production.transcriber ?? fakes.transcription,
    safetyChecker: production.safetyChecker ?? fakes.safety,
    themeExtractor: production.themeExtractor ?? fakes.theme,
    dreamAnalyzer: production.dreamAnalyzer ?? fakes.coach,
    recapScriptGenerator: production.recapScriptGenerator ?? fakes.recap,
    recapRenderer: production.recapRenderer ?? fakes.recap,
    imageGenerator: production.imageGenerator ?? fakes.image,
    faceInserter: production.faceInserter ?? fakes.face,
    videoGenerator: production.videoGenerator ?? fakes.video,
  };
}
