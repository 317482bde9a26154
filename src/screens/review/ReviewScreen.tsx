import type { ScreenProps } from '../../types/navigation';
import { DraftsView } from './components/DraftsView';
import { ReadErrorView, UnreadableView } from './components/FailureViews';
import { ReadingView } from './components/ReadingView';
import { useShareReading } from './hooks/useShareReading';

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const { shareId } = route.params;
  const { state, skipModel, retryReading } = useShareReading(shareId);

  switch (state.status) {
    case 'reading':
      return <ReadingView progress={state.progress} onSkipModel={skipModel} />;
    case 'unreadable':
      return <UnreadableView reason={state.reason} />;
    case 'failed':
      return <ReadErrorView shareId={shareId} onRetry={retryReading} />;
    case 'read':
      return <DraftsView reading={state} />;
  }
}
