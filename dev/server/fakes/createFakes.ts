import {
  createFakeMailer,
  type CodeListener,
  type FakeMailer,
} from './fakeMailer';
import {createFakePushSender, type FakePushSender} from './fakePushSender';
import {createFakeTranscriber, type FakeTranscriber} from './fakeTranscriber';

/** The keys are the names that `PUT /dev/fakes/:name` accepts. */
export type Fakes = {
  mail: FakeMailer;
  push: FakePushSender;
  transcription: FakeTranscriber;
};

export function createFakes(options: {
  delayMs: number;
  onCodeSent?: CodeListener;
}): Fakes {
  return {
    mail: createFakeMailer(options.onCodeSent),
    push: createFakePushSender(),
    transcription: createFakeTranscriber(options.delayMs),
  };
}
