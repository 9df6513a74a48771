import type {FacePhotoRequest} from '@moonwake/contracts/facePhoto';
import {userSchema, type User} from '@moonwake/contracts/user';

import type {ApiClient} from './apiClient';

export function setFacePhoto(
  client: ApiClient,
  data: FacePhotoRequest,
): Promise<User> {
  return client.sendRequest({method: 'PUT', url: '/me/face', data}, userSchema);
}

export function deleteFacePhoto(client: ApiClient): Promise<User> {
  return client.sendRequest({method: 'DELETE', url: '/me/face'}, userSchema);
}
