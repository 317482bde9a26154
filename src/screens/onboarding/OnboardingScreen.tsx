import { useState } from 'react';
import { useAppState } from '../../hooks/useCore';
import { ChildStep } from './components/ChildStep';
import { IntroStep } from './components/IntroStep';
import { RemindersStep } from './components/RemindersStep';

type Step = 'intro' | 'child' | 'reminders';

export function OnboardingScreen() {
  const childCount = useAppState(state => state.children.length);
  const [step, setStep] = useState<Step>(childCount === 0 ? 'intro' : 'child');

  switch (step) {
    case 'intro':
      return <IntroStep onComplete={() => setStep('child')} />;
    case 'child':
      // The key resets the form after each saved child.
      return (
        <ChildStep key={childCount} onComplete={() => setStep('reminders')} />
      );
    case 'reminders':
      return <RemindersStep />;
  }
}
