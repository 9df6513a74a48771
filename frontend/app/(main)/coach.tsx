import {
  HISTORY_DAY_COUNT,
  MIN_HISTORY_DREAM_COUNT,
} from '@moonwake/contracts/coach';
import type {ReactElement} from 'react';

import CoachScreen from '@/components/coach/CoachScreen';

const INTRODUCTION = {
  title: 'What keeps returning?',
  message: `The coach looks across your dreams for recurring symbols, feelings and themes. It needs at least ${MIN_HISTORY_DREAM_COUNT}.`,
};

export default function HistoryCoachRoute(): ReactElement {
  return (
    <CoachScreen
      dreamId={null}
      caption="Coach"
      title={`Your last ${HISTORY_DAY_COUNT} days`}
      introduction={INTRODUCTION}
    />
  );
}
