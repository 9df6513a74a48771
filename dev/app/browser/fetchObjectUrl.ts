import type {PlaybackSource} from '@/adapters/audioPlayback/types';

/** Media elements cannot send an Authorization header, so the file is fetched. */
export async function fetchObjectUrl({
  uri,
  headers,
}: PlaybackSource): Promise<string> {
  const response = await fetch(uri, {headers});
  if (!response.ok) {
    throw new Error(
      `Fetching uri=${uri} failed with status=${response.status}`,
    );
  }
  return URL.createObjectURL(await response.blob());
}
