import { useStore } from 'zustand';

import { Section } from '../../src/components/ui/Section';
import { SelectField } from '../../src/components/ui/SelectField';
import { useStores } from '../../src/context/appContext';
import type { ActiveProvider } from '../../src/stores/providers/providerStores';
import { createFakeLlm, FAKE_LLM_LABELS, type FakeLlmBehavior } from '../fakeLlm/fakeLlm';

const REAL_OPTION = { label: 'The provider in Settings', provider: undefined };

const FAKE_OPTIONS = (Object.keys(FAKE_LLM_LABELS) as FakeLlmBehavior[]).map((behavior) => ({
  label: FAKE_LLM_LABELS[behavior],
  provider: {
    label: 'Fake model',
    privacyNote: 'prompts stay on this device',
    isPrivate: true,
    client: createFakeLlm(behavior),
  } satisfies ActiveProvider,
}));

export function LlmSection() {
  const { providers } = useStores();
  const activeProvider = useStore(providers, (state) => state.activeProvider);
  const current = FAKE_OPTIONS.find(({ provider }) => provider === activeProvider) ?? REAL_OPTION;
  return (
    <Section title="AI model">
      <SelectField
        label="AI model"
        valueLabel={current.label}
        getItems={() =>
          [REAL_OPTION, ...FAKE_OPTIONS].map((option) => ({
            label: option.label,
            isChecked: option === current,
            onPress: () => providers.getState().setOverride(option.provider),
          }))
        }
      />
    </Section>
  );
}
