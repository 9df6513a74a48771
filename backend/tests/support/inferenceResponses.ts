/** The error forms of the supported servers. Each body quotes the user's text. */
export const ERROR_RESPONSES = [
  ['an error string with status 200', () => Response.json({error: 'secret'})],
  [
    'an error object',
    () => Response.json({error: {message: 'secret'}}, {status: 400}),
  ],
  ['a detail object', () => Response.json({detail: 'secret'}, {status: 422})],
  ['plain text', () => new Response('secret', {status: 500})],
  ['truncated JSON', () => new Response('{"data": [{"secret')],
] as const;

export function createCompletionResponse(content, finishReason = 'stop') {
  return Response.json({
    choices: [
      {
        finish_reason: finishReason,
        message: {
          content:
            typeof content === 'string' ? content : JSON.stringify(content),
        },
      },
    ],
  });
}

export function createImageResponse(image: Buffer) {
  return Response.json({
    created: 1,
    data: [{b64_json: image.toString('base64')}],
  });
}

export function createVideoJobResponse(status: string, httpStatus = 200) {
  return Response.json({id: 'video_1', status}, {status: httpStatus});
}

/** Serves `/v1/videos`. Polls receive `pollResponses` in order, then `completed`. */
export function createVideoHandler(
  content: Buffer,
  pollResponses: Response[] = [],
) {
  return ({method, url}: Request) => {
    if (method !== 'GET') {
      return createVideoJobResponse('queued');
    }
    return url.endsWith('/content')
      ? new Response(content)
      : (pollResponses.shift() ?? createVideoJobResponse('completed'));
  };
}
