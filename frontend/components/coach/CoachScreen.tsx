import {isActiveJob} from '@moonwake/contracts/generationJobs';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import NavigationBar from '@/components/common/NavigationBar';
import Notice from '@/components/common/Notice';
import PageTitle from '@/components/common/PageTitle';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import SkeletonCards from '@/components/common/SkeletonCards';
import Text from '@/components/common/Text';
import QuotaButton from '@/components/generation/QuotaButton';
import RefusalMessage from '@/components/generation/RefusalMessage';
import {useAnalyses, useStartAnalysis} from '@/hooks/coach/useAnalyses';
import {useRefusal} from '@/hooks/generation/useRefusal';
import {
  explainRequestError,
  type Explanation,
} from '@/utils/generationMessages';

import AnalysisView from './AnalysisView';
import HistoryCard from './HistoryCard';
import OtherAnalyses from './OtherAnalyses';

type Props = {
  /** Null for the history analysis. */
  dreamId: string | null;
  caption: string;
  title: string;
  /** Shown until the first analysis is requested. */
  introduction: Explanation;
};

export default function CoachScreen({
  dreamId,
  caption,
  title,
  introduction,
}: Props): ReactElement {
  const {data: analyses = [], error, status, refetch} = useAnalyses(dreamId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const refusalState = useRefusal();
  const request = useMutation({
    mutationFn: useStartAnalysis(dreamId),
    onMutate: () => refusalState.setRefusal(null),
    onSuccess: () => setSelectedId(null),
    onError: cause => refusalState.showRequestError(cause, 'coach'),
  });
  const handleAsk = (): void => request.mutate();
  // A failed request does not hide the analysis that came before it.
  const failedAnalysis =
    analyses[0]?.status === 'failed' ? analyses[0] : undefined;
  const analysis =
    analyses.find(({id}) => id === selectedId) ??
    analyses.find(candidate => candidate.status !== 'failed');

  const footer = (
    <>
      <RefusalMessage state={refusalState} />
      <QuotaButton
        quota="coach"
        label={analysis ? 'Ask again' : 'Ask the coach'}
        variant={analysis ? 'outline' : 'primary'}
        isBusy={request.isPending}
        isDisabled={status !== 'success' || analyses.some(isActiveJob)}
        onPress={handleAsk}
      />
    </>
  );

  return (
    <Screen>
      <NavigationBar />
      {/* The key resets the scroll position for each analysis. */}
      <ScrollPage key={analysis?.id} footer={footer}>
        <View>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {caption}
          </Text>
          <PageTitle title={title} />
        </View>
        {error && (
          <Notice
            {...explainRequestError(error, 'coach')}
            actions={[{label: 'Try again', onPress: () => void refetch()}]}
          />
        )}
        {status === 'pending' && <SkeletonCards cardCount={3} />}
        {status === 'success' && analyses.length === 0 && (
          <EmptyState {...introduction} />
        )}
        {failedAnalysis && (
          <AnalysisView analysis={failedAnalysis} onRetry={handleAsk} />
        )}
        {analysis && <AnalysisView analysis={analysis} onRetry={handleAsk} />}
        {dreamId !== null && analysis?.status === 'ready' && <HistoryCard />}
        <OtherAnalyses
          analyses={analyses.filter(
            other => other !== analysis && other.status === 'ready',
          )}
          onSelect={setSelectedId}
        />
      </ScrollPage>
    </Screen>
  );
}
