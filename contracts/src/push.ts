import {z} from 'zod';

import {idSchema} from './identifiers';
import {PLATFORMS} from './platforms';

/** A payload passes through Apple or Google, so it holds identifiers only. */
export const pushEventSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('recap_ready'), recapId: idSchema}),
  z.object({type: z.literal('friend_request')}),
]);

export const deviceTokenSchema = z.object({
  platform: z.enum(PLATFORMS),
  token: z
    .string()
    .regex(/^[\w:-]{1,1024}$/, 'must be an APNs or FCM device token'),
});

export const notificationSettingsSchema = z.object({
  isRecapReadyEnabled: z.boolean(),
  isFriendRequestEnabled: z.boolean(),
});

export const ANDROID_CHANNEL_ID = 'updates';

export const PUSH_TEXTS = {
  recap_ready: {
    title: 'Your recap is ready',
    body: 'Watch last month’s dreams as one film.',
  },
  friend_request: {
    title: 'New friend request',
    body: 'Someone would like to share dreams with you.',
  },
};

export type PushEvent = z.infer<typeof pushEventSchema>;
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
