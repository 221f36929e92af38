import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../context/appContext';
import { useTier } from '../../hooks/useTier';
import type { EntitlementState } from '../../stores/app/entitlementStore';
import type { Toast } from '../../stores/app/feedbackStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TierComparison } from './TierComparison';

type Operation = 'purchase' | 'restore';
type Outcome = Awaited<ReturnType<EntitlementState[Operation]>>;

const OUTCOME_NOTICES: Partial<Record<Outcome, Toast>> = {
  restored: { tone: 'success', title: 'Pro restored' },
  nothingToRestore: {
    tone: 'info',
    title: 'Nothing to restore',
    detail: 'No Pro subscription was found for this device.',
  },
  unreachable: {
    tone: 'error',
    title: "Can't reach the subscription service",
    detail: 'Check your connection and try again.',
  },
};

function UpgradeContent() {
  const { entitlement } = useStores();
  const { isPurchaseAvailable } = useServices().entitlement;
  const isPro = useTier() === 'pro';
  const [runningOperation, setRunningOperation] = useState<Operation>();
  const [outcome, setOutcome] = useState<Outcome>();
  const outcomeNotice = outcome && OUTCOME_NOTICES[outcome];

  async function runOperation(operation: Operation) {
    setOutcome(undefined);
    setRunningOperation(operation);
    setOutcome(await entitlement.getState()[operation]());
    setRunningOperation(undefined);
  }

  return (
    <>
      {isPro && (
        <Notice
          tone="success"
          title="Pro is active"
          detail="Everything below is unlocked on this device."
        />
      )}
      {!isPro && !isPurchaseAvailable && (
        <Notice
          tone="info"
          icon="time-outline"
          title="Pro coming soon"
          detail="Subscriptions aren't available yet."
        />
      )}
      <TierComparison />
      {outcomeNotice && <Notice {...outcomeNotice} />}
      {!isPro && (
        <Button
          label="Purchase"
          variant="primary"
          disabled={!isPurchaseAvailable}
          isBusy={runningOperation === 'purchase'}
          onPress={() => runOperation('purchase')}
        />
      )}
      <Button
        label="Restore"
        isBusy={runningOperation === 'restore'}
        onPress={() => runOperation('restore')}
      />
    </>
  );
}

export function UpgradeSheet() {
  const { feedback } = useStores();
  if (!useStore(feedback, (state) => state.isUpgradeOpen)) return null;
  return (
    <Sheet title="Lintel Pro" closeLabel="Close" onClose={feedback.getState().closeUpgrade}>
      <UpgradeContent />
    </Sheet>
  );
}
