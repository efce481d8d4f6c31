import {useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import type {Capture} from '../capture/capture';
import {ActionButton} from '../components/common/ActionButton';
import {ConfirmDialog} from '../components/common/ConfirmDialog';
import {Ground} from '../components/common/Ground';
import {ExportOptions} from '../components/review/ExportOptions';
import {FileLine} from '../components/review/FileLine';
import {OptionsPane} from '../components/review/OptionsPane';
import {RestyleRow} from '../components/review/RestyleRow';
import {ReviewActions} from '../components/review/ReviewActions';
import {ReviewErrorFallback} from '../components/review/ReviewErrorFallback';
import {ShotHeader} from '../components/review/ShotHeader';
import {Stage} from '../components/review/Stage';
import type {Size} from '../glitchEngine/geometry';
import {useLeaving} from '../hooks/review/useLeaving';
import {useRestyling} from '../hooks/review/useRestyling';
import {useReview} from '../hooks/review/useReview';
import {useSending} from '../hooks/review/useSending';
import {useOpenSystemSettings} from '../hooks/useOpenSystemSettings';
import {useShots} from '../hooks/useStores';

interface ReviewProps {
  taken: Capture;
}

function Review({taken}: ReviewProps) {
  const [stage, setStage] = useState<Size | null>(null);
  const restyling = useRestyling(taken);
  const {session, order, pictures, progress, retry} = useReview(
    taken,
    restyling.shown,
    stage,
  );
  const {send, refused} = useSending(session, order);
  const openSystemSettings = useOpenSystemSettings();
  const leaving = useLeaving(session);
  const {source, thumbnails, fault} = pictures;
  return (
    <Ground tone="ink" onAccessibilityEscape={leaving.goBack}>
      {/* The root boundary would unmount Review, which releases the capture. */}
      <ErrorBoundary FallbackComponent={ReviewErrorFallback}>
        <ShotHeader restyling={restyling} />
        <Stage
          pictures={pictures}
          size={stage}
          onSize={setStage}
          onRetry={retry}
        />
        <FileLine
          source={source}
          prefs={order.prefs}
          sendingTo={progress.sendingTo}
        />
        <OptionsPane locked={progress.sendingTo !== null}>
          {refused && (
            <ActionButton
              kind="text"
              icon="cog-outline"
              label="Open system settings"
              onPress={openSystemSettings}
            />
          )}
          <RestyleRow restyling={restyling} thumbnails={thumbnails} />
          <ExportOptions source={source} largestStill={taken.largestStill} />
        </OptionsPane>
      </ErrorBoundary>
      <ReviewActions
        progress={progress}
        unreadable={!source && fault !== null}
        onSend={send}
        onLeave={leaving.leave}
      />
      <ConfirmDialog
        visible={leaving.asking}
        title="Discard this photo?"
        message="It hasn't been saved or shared."
        confirmLabel="Discard photo"
        onConfirm={leaving.leave}
        onCancel={leaving.stay}
      />
    </Ground>
  );
}

export function ReviewScreen() {
  const taken = useShots(shots => shots.review);
  return taken && <Review key={taken.originalUri} taken={taken} />;
}
