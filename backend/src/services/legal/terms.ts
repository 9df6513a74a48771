import type {Config} from '../../config';
import type {LegalDocument} from './renderLegalPage';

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
        text: 'You keep every right to what you write and record. You allow us to store and process it only to provide the features that you use, and to show a dream to the people you choose to share it with.',
      },
      {
        heading: 'Images, videos and recaps',
        text: 'These are made by AI from your dreams, and can be inaccurate or unexpected. A safety check refuses sexual content involving minors, explicit sexual imagery, graphic gore, hate and instructions for self-harm. It never limits what you write in your own journal. A refused or failed request does not use your allowance.',
      },
      {
        heading: 'Your face photo',
        text: 'Upload only a photo of yourself. Do not use Moonwake to put anyone else’s face into an image.',
      },
      {
        heading: 'Not medical advice',
        text: 'Moonwake and its AI coach are for reflection. They do not diagnose or treat any condition. If your dreams or your sleep distress you, please talk to a health professional.',
      },
      {
        heading: 'Sharing and moderation',
        text: 'We have no tolerance for objectionable content or abusive users. Do not share anything illegal, hateful, harassing or sexually explicit, or anything that exposes another person, and do not disrupt the service. You can report any post and block any person. A post that three people report is hidden until a moderator reviews it. We hide posts that break these rules, and may close the account behind them.',
      },
      {
        heading: 'Subscriptions',
        text: 'Premium and Ultra are sold monthly or annually through the App Store or Google Play, at the price shown before you confirm. A subscription renews automatically unless you cancel it in your store account at least 24 hours before the period ends. The store handles payment and refunds. A subscription belongs to one Moonwake account at a time. When it ends you return to the free plan, which has ads, and keep everything that you made.',
      },
      {
        heading: 'Allowances',
        text: 'Monthly allowances reset on the 1st at 00:00 UTC and do not carry over. A face insertion counts as an image.',
      },
      {
        heading: 'Leaving',
        text: 'You can export your data or delete your account at any time in Profile, under Your data. Deletion cannot be undone, and it does not cancel a subscription: cancel that in your store account.',
      },
      {heading: 'Contact', text: `Write to ${OPERATOR_EMAIL}.`},
    ],
  };
}
