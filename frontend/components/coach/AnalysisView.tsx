import type {CoachAnalysis} from '@moonwake/contracts/coach';
import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import JobProgress from '@/components/generation/JobProgress';
import {explainJobError} from '@/utils/generationMessages';

import AnalysisSections from './AnalysisSections';

const PROGRESS_MESSAGES = [
  'Reading closely…',
  'Following the symbols…',
  'Finding the words…',
];

type Props = {analysis: CoachAnalysis; onRetry: () => void};

export default function AnalysisView({analysis, onRetry}: Props): ReactElement {
  switch (analysis.status) {
    case 'ready':
      return <AnalysisSections analysis={analysis} />;
    case 'failed':
      return (
        <Notice
          {...explainJobError(analysis.error, 'coach')}
          actions={[{label: 'Try again', onPress: onRetry}]}
        />
      );
    default:
      return (
        <JobProgress status={analysis.status} messages={PROGRESS_MESSAGES} />
      );
  }
}
