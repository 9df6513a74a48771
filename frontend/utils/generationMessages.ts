import {
  HISTORY_DAY_COUNT,
  MIN_HISTORY_DREAM_COUNT,
} from '@moonwake/contracts/coach';
import {
  JOB_ERRORS,
  MAX_ACTIVE_JOB_COUNT,
} from '@moonwake/contracts/generationJobs';

import {getErrorMessage} from './errorMessages';
import {RequestError, type RequestErrorCode} from './requestError';

export type Explanation = {title: string; message: string};
export type JobType = 'media' | 'coach';

const NO_CHARGE_MESSAGE = 'It didn’t count towards your allowance.';

export const UNSYNCED_DREAM_EXPLANATION: Explanation = {
  title: 'This dream hasn’t synced yet',
  message:
    'Your latest words are safe on this phone. Once they reach your account, we can work from them.',
};

const SAFETY_EXPLANATIONS: Record<JobType, Explanation> = {
  media: {
    title: "This dream can't be visualised.",
    message: `It stays in your journal as you wrote it. ${NO_CHARGE_MESSAGE}`,
  },
  coach: {
    title: 'The coach can’t reflect on this one',
    message: `A dream says nothing bad about you. If it weighs on you, it may help to tell someone you trust. ${NO_CHARGE_MESSAGE}`,
  },
};

const REQUEST_EXPLANATIONS: Partial<Record<RequestErrorCode, Explanation>> = {
  unreachable: {
    title: 'Needs a connection',
    message: 'Try again when you’re back online.',
  },
  too_many_jobs: {
    title: `${MAX_ACTIVE_JOB_COUNT} requests are already under way`,
    message: 'Try again as soon as one of them finishes.',
  },
  insufficient_dream_count: {
    title: 'A few more dreams first',
    message: `The coach needs at least ${MIN_HISTORY_DREAM_COUNT} synced dreams from the last ${HISTORY_DAY_COUNT} days.`,
  },
};

export function explainRequestError(
  error: unknown,
  jobType: JobType,
): Explanation {
  const code = error instanceof RequestError ? error.code : 'internal_error';
  if (code === 'safety_refused') {
    return SAFETY_EXPLANATIONS[jobType];
  }
  return (
    REQUEST_EXPLANATIONS[code] ?? {
      title: 'That didn’t work',
      message: getErrorMessage(error),
    }
  );
}

export function explainJobError(
  error: string | null,
  jobType: JobType,
): Explanation {
  switch (error) {
    case JOB_ERRORS.safetyRefused:
      return SAFETY_EXPLANATIONS[jobType];
    case JOB_ERRORS.timeout:
      return {title: 'Timed out', message: NO_CHARGE_MESSAGE};
    case JOB_ERRORS.facePhotoDeleted:
      return {title: 'Your face photo was deleted', message: NO_CHARGE_MESSAGE};
    default:
      return {title: 'This one didn’t come out', message: NO_CHARGE_MESSAGE};
  }
}
