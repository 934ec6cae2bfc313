import { type ReactElement, useState } from 'react';

import { useHome } from '@/stores/hooks';

import { NameStep } from './setup/name-step';
import { PlanSteps } from './setup/plan-steps';
import { openSetupDraft, type Progress, STEPS } from './setup/setup-draft';

export function SetupScreen(): ReactElement {
  const home = useHome();
  const [draft] = useState(() => openSetupDraft(home));
  const [progress, setProgress] = useState(draft.progress);
  const { step, name } = progress;

  function update(change: Partial<Progress>): void {
    setProgress({ ...progress, ...change });
    draft.keepProgress({ ...progress, ...change });
  }
  const go = (by: number): void => update({ step: STEPS[STEPS.indexOf(step) + by] ?? step });

  if (step === 'name') {
    return (
      <NameStep
        name={name}
        onType={(typed) => update({ name: typed })}
        onDone={(clean) => draft.name(clean) && go(1)}
      />
    );
  }
  return <PlanSteps draft={draft} step={step} onBack={() => go(-1)} onNext={() => go(1)} />;
}
