import type {Config} from '../../config';
import {UPLOAD_RETENTION_DAYS} from '../uploads/purgeUploads';

export type LegalDocument = {
  title: string;
  sections: {heading: string; text: string}[];
};

export function createTerms({
  OPERATOR_NAME,
  OPERATOR_EMAIL,
}: Config): LegalDocument {
  return {
    title: 'Terms of Use',
    sections: [
      {
        heading: 'Who we are',
        text: `Moonwake is a dream journal run by ${OPERATOR_NAME}. By signing in you accept these terms. You must be at least 16 years old.`,
      },
      {
        heading: 'Your dreams are yours',
        text: 'You keep every right to what you write and record. You allow us to store and process it only to provide the features that you use.',
      },
      {
        heading: 'Fair use',
        text: 'Do not use Moonwake to break the law, to harm other people or to disrupt the service. We may close an account that does.',
      },
      {
        heading: 'Not medical advice',
        text: 'Moonwake is for reflection. It does not diagnose or treat any condition. If your dreams or your sleep distress you, please talk to a health professional.',
      },
      {heading: 'Contact', text: `Write to ${OPERATOR_EMAIL}.`},
    ],
  };
}

export function createPrivacyPolicy({
  OPERATOR_NAME,
  OPERATOR_EMAIL,
}: Config): LegalDocument {
  return {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'What we store',
        text: `${OPERATOR_NAME} stores your e-mail address, display name and country, and the dreams that you save, with their ratings, tags and recordings. Every dream starts out private.`,
      },
      {
        heading: 'Your voice',
        text: `The microphone is on only while you record. Recordings are turned into text on servers that we run, and only you can play them. A recording that belongs to no dream is erased from our servers after ${UPLOAD_RETENTION_DAYS} days, along with its transcript.`,
      },
      {
        heading: 'On your phone',
        text: 'Your journal is also kept on your phone so that it works offline. Signing out removes that copy, except for dreams that have not reached us yet.',
      },
      {
        heading: 'What we never do',
        text: 'We do not sell your data, track you across other apps or use your dreams to train models.',
      },
      {
        heading: 'Your choices',
        text: `You can edit or delete any dream at any time. For anything else about your data, write to ${OPERATOR_EMAIL}.`,
      },
    ],
  };
}
