import {createTranscriptionServer} from './createTranscriptionServer';

const DEFAULT_PORT = 8178;

const server = await createTranscriptionServer();
const url = await server.listen({
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? DEFAULT_PORT),
});
console.log(`TRANSCRIPTION_URL=${url}/v1/audio/transcriptions`);
