import {
  createFakeMailer,
  type CodeListener,
  type FakeMailer,
} from './fakeMailer';
import {createFakePushSender, type FakePushSender} from './fakePushSender';
import {
  createFakeFaceInserter,
  createFakeImageGenerator,
  createFakeVideoGenerator,
} from './fakeMediaGenerators';
import {
  createFakeDreamAnalyzer,
  createFakeSafetyChecker,
  createFakeThemeExtractor,
} from './fakeTextModels';
import {createFakeRecap, type FakeRecap} from './fakeRecap';
import {createFakeTranscriber, type FakeTranscriber} from './fakeTranscriber';

/** The keys are the names that `PUT /dev/fakes/:name` accepts. */
export type Fakes = {
  mail: FakeMailer;
  recap: FakeRecap;
  push: FakePushSender;
  transcription: FakeTranscriber;
  safety: ReturnType<typeof createFakeSafetyChecker>;
  theme: ReturnType<typeof createFakeThemeExtractor>;
  coach: ReturnType<typeof createFakeDreamAnalyzer>;
  image: ReturnType<typeof createFakeImageGenerator>;
  face: ReturnType<typeof createFakeFaceInserter>;
  video: ReturnType<typeof createFakeVideoGenerator>;
};

export function createFakes(options: {
  delayMs: number;
  onCodeSent?: CodeListener;
}): Fakes {
  return {
    mail: createFakeMailer(options.onCodeSent),
    push: createFakePushSender(),
    recap: createFakeRecap(options.delayMs),
    transcription: createFakeTranscriber(options.delayMs),
    safety: createFakeSafetyChecker(),
    theme: createFakeThemeExtractor(),
    coach: createFakeDreamAnalyzer(options.delayMs),
    image: createFakeImageGenerator(options.delayMs),
    face: createFakeFaceInserter(options.delayMs),
    video: createFakeVideoGenerator(options.delayMs),
  };
}
