import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {ReviewSession} from '../../export/reviewSession';

/** Every way out of Review. None of them can lose a shot unasked. */
export function useLeaving(session: ReviewSession) {
  const navigation = useNavigation();
  const [step, setStep] = useState<'staying' | 'asking' | 'leaving'>('staying');

  // If a save under way fails, Review stays open with the shot and the reason.
  async function leave(): Promise<void> {
    setStep((await session.finishSending()) ? 'leaving' : 'staying');
  }

  function goBack(): void {
    const {kept, sendingTo} = session.progress.getState();
    if (kept || sendingTo) {
      leave();
    } else {
      setStep('asking');
    }
  }

  usePreventRemove(step !== 'leaving', goBack);

  useEffect(() => {
    if (step === 'leaving') {
      navigation.goBack();
    }
  }, [step, navigation]);

  return {
    asking: step === 'asking',
    goBack,
    leave,
    stay: () => setStep('staying'),
  };
}
