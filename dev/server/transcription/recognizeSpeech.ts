import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {withTemporaryDirectory} from '@moonwake/backend/temporaryDirectory';
import {execa} from 'execa';

/** Where Debian's pocketsphinx-en-us package installs the model. */
const DEFAULT_MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';

/** `wavAudio` must be 16 kHz, 16-bit, mono. The result is lowercase English. */
export function recognizeSpeech(wavAudio: Buffer): Promise<string> {
  const modelDirectory =
    process.env.POCKETSPHINX_MODEL_DIRECTORY ?? DEFAULT_MODEL_DIRECTORY;
  return withTemporaryDirectory(async directory => {
    await writeFile(path.join(directory, 'audio.wav'), wavAudio);
    await writeFile(path.join(directory, 'input.ctl'), 'audio\n');
    await execa(
      'pocketsphinx_batch',
      [
        ['-adcin', 'yes', '-adchdr', '44', '-cepdir', '.', '-cepext', '.wav'],
        ['-ctl', 'input.ctl', '-hyp', 'output.hyp'],
        ['-hmm', path.join(modelDirectory, 'en-us')],
        ['-lm', path.join(modelDirectory, 'en-us.lm.bin')],
        ['-dict', path.join(modelDirectory, 'cmudict-en-us.dict')],
        ['-maxhmmpf', '3000', '-logfn', 'decoder.log'],
      ].flat(),
      {cwd: directory},
    );
    // The output line has the form `words (audio score)`.
    const hypothesis = await readFile(
      path.join(directory, 'output.hyp'),
      'utf8',
    );
    return hypothesis.replace(/\(audio.*\)/, '').trim();
  });
}
