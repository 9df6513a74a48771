import type {Config} from '../../config';
import {UPLOAD_RETENTION_DAYS} from '../uploads/purgeUploads';
import type {LegalDocument} from './renderLegalPage';

export function createPrivacyPolicy({
  OPERATOR_NAME,
  OPERATOR_EMAIL,
}: Config): LegalDocument {
  return {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'What we store',
        text: `${OPERATOR_NAME} stores your e-mail address, display name and country; the dreams that you save, with their ratings, tags, recordings, images, videos and coach analyses; your friends, blocks, hearts and reports; your plan and how much of it you have used; and the public key of each passkey. Every dream starts out private.`,
      },
      {
        heading: 'Your voice',
        text: `The microphone is on only while you record. Recordings are turned into text on servers that we run, and no other user can play them. A recording that belongs to no dream is erased from our servers after ${UPLOAD_RETENTION_DAYS} days, along with its transcript.`,
      },
      {
        heading: 'How AI is used',
        text: 'AI models on servers that we run read each saved dream to choose its themes. When you ask for an image, a video or the coach, they read that dream, or your last 90 days of dreams for a history analysis, and run a safety check. On Ultra they also turn the previous month’s dreams into a recap, which is always private. Deleting a dream deletes its images, videos and analyses, but does not change a history analysis or a recap that was already made.',
      },
      {
        heading: 'Your face photo',
        text: 'We hold a face photo only with your explicit consent, and use it only to place your face in the images that you choose. No other user can see the photo. Deleting it erases the file at once. Images that were already made with it stay until you delete them.',
      },
      {
        heading: 'What other people see',
        text: 'Other users can find you by your display name, and see your country beside it. When you share a dream with friends or with everyone, they see your display name and the dream’s title, text, themes, images and videos, including images with your face. They never see your recordings, ratings, tags, coach analyses or e-mail address. You can make a dream private again at any time. Moderators see posts that have been reported, with the reasons given.',
      },
      {
        heading: 'The map',
        text: 'The map counts the themes of public dreams from the last 7 days by the country in your profile. It shows no names, leaves out countries with fewer than 5 dreams and is rebuilt every hour. We never ask for your location.',
      },
      {
        heading: 'Subscriptions',
        text: 'Apple or Google takes the payment, and we never see your payment details. We give the store your random account number, and it tells us which plan you bought and when it renews, ends or is refunded.',
      },
      {
        heading: 'Notifications',
        text: 'If you allow notifications, we keep your phone’s notification address until you sign out. Apple or Google delivers them. They never contain a dream or a name.',
      },
      {
        heading: 'On your phone',
        text: 'Your journal is also kept on your phone so that it works offline. Signing out removes that copy, except for dreams that have not reached us yet.',
      },
      {
        heading: 'What we never do',
        text: 'We do not sell your data, track you across other apps or use your dreams to train models. Ads on the free plan come from our own servers and are not based on your dreams.',
      },
      {
        heading: 'Exporting your data',
        text: 'In Profile, under Your data, you can export your data as one JSON file. It lists your recordings, images and videos, but does not contain the files themselves.',
      },
      {
        heading: 'Deleting your account',
        text: 'In Profile, under Your data, you can delete your account. You are signed out everywhere and your posts disappear at once. We then erase your dreams, recordings, images, videos, face photo and everything else in your account, normally within minutes and always within 30 days. The store’s record of a purchase stays, with no link to you, until its period ends, so that you can restore it to a new account.',
      },
      {
        heading: 'Contact',
        text: `You can edit or delete any dream at any time. To have your account deleted without the app, or for anything else about your data, write to ${OPERATOR_EMAIL}.`,
      },
    ],
  };
}
