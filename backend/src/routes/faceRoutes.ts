import {facePhotoRequestSchema} from '@moonwake/contracts/facePhoto';
import {userSchema} from '@moonwake/contracts/user';

import type {Dependencies} from '../dependencies';
import {deleteFacePhoto, setFacePhoto} from '../services/face/facePhoto';
import {serializeUser} from '../services/users/users';
import type {App} from './types';

export function registerFaceRoutes(app: App, dependencies: Dependencies): void {
  app.put(
    '/me/face',
    {
      schema: {
        summary: 'Set or replace the face photo, with consent',
        body: facePhotoRequestSchema,
        response: {200: userSchema},
      },
    },
    async ({user, body}) =>
      serializeUser(
        await setFacePhoto(dependencies, user.id, body.storageKey),
        dependencies.getCurrentTime(),
      ),
  );

  app.delete(
    '/me/face',
    {
      schema: {
        summary: 'Delete the face photo and withdraw consent',
        response: {200: userSchema},
      },
    },
    async ({user}) =>
      serializeUser(
        await deleteFacePhoto(dependencies, user.id),
        dependencies.getCurrentTime(),
      ),
  );
}
