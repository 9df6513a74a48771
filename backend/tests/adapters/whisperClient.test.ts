import {describe, expect, it} from 'vitest';

import {requestTranscript} from '../../src/adapters/transcriber/whisperClient';
import {startLoopbackServer} from '../support/loopbackServer';

async function callServer(response, {language = null, ...endpoint} = {}) {
  const {url, requests} = await startLoopbackServer(() => response);
  const transcript = await requestTranscript(
    {url, model: 'small', ...endpoint},
    new Blob(['RIFF']),
    language,
  );
  return {transcript, request: requests[0]};
}

describe('the request', () => {
  it('has the fields that every supported server needs', async () => {
    const {request} = await callServer(Response.json({text: ''}));

    expect(Object.fromEntries(await request.formData())).toEqual({
      file: expect.objectContaining({name: 'audio.wav', size: 4}),
      model: 'small',
      response_format: 'json',
      temperature: '0',
    });
  });

  it('has a two-letter language code', async () => {
    const {request} = await callServer(Response.json({text: ''}), {
      language: 'en-us',
    });

    expect((await request.formData()).get('language')).toBe('en');
  });

  it('has the API key as a bearer token', async () => {
    const {request} = await callServer(Response.json({text: ''}), {
      apiKey: 'key',
    });

    expect(request.headers.get('authorization')).toBe('Bearer key');
  });
});

describe('the transcript', () => {
  it.each([
    '[BLANK_AUDIO]',
    ' (wind blowing)\n',
    'Thanks for watching!',
    ' Thank you. Thank you.',
    'you',
    '♪',
    '...',
  ])('is empty for %j', async text => {
    expect((await callServer(Response.json({text}))).transcript).toBe('');
  });

  it.each([
    'The owl said thanks for watching! Then it left.',
    'I met my brother (the older one) at sea.',
    '海の上を歩いた。',
  ])('is unchanged for %j', async text => {
    expect((await callServer(Response.json({text}))).transcript).toBe(text);
  });

  it('joins segments and drops markers between them', async () => {
    const {transcript} = await callServer(
      Response.json({text: ' I flew.\n [BLANK_AUDIO]\n Then I fell.\n'}),
    );

    expect(transcript).toBe('I flew. Then I fell.');
  });
});

describe('the call rejects', () => {
  it.each([
    [
      'an error with status 200',
      200,
      JSON.stringify({error: 'failed to read audio data'}),
    ],
    ['a WebVTT body', 200, 'WEBVTT\n\n'],
    ['truncated JSON', 200, '{"text":"I was'],
    [
      'an error object',
      400,
      JSON.stringify({error: {message: 'Invalid format'}}),
    ],
    ['a detail body', 422, JSON.stringify({detail: 'Invalid model'})],
    ['a wrong path', 404, 'File Not Found'],
    ['a plain-text error', 500, 'Internal Server Error'],
  ])('for %s', async (_description, status, body) => {
    await expect(callServer(new Response(body, {status}))).rejects.toThrow(
      `status=${status}`,
    );
  });

  it('when the server does not respond in time', async () => {
    await expect(
      callServer(new Promise(() => {}), {timeoutMs: 200}),
    ).rejects.toThrow('timeout');
  });
});
