import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { Section } from '../../src/components/ui/Section';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import { Sheet } from '../../src/components/ui/Sheet';
import { Touchable } from '../../src/components/ui/Touchable';
import { useStores } from '../../src/context/appContext';
import { createStyleHook } from '../../src/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../src/theme/tokens';
import type { DevControls, DevSettings } from '../devControls';
import { createSampleModel } from '../sampleModel';
import { LlmSection } from './LlmSection';
import { SpeechSection } from './SpeechSection';

const EXPIRY_DELAY_MS = 30_000;
const TIER_OPTIONS = [
  { value: 'free', label: 'Free' },
  { value: 'pro', label: 'Pro' },
] as const;
const EXPIRY_OPTIONS = [
  { value: false, label: 'Never' },
  { value: true, label: 'In 30 seconds' },
];
const SERVICE_OPTIONS = [
  { value: false, label: 'Reachable' },
  { value: true, label: 'Unreachable' },
];
const SAVE_OPTIONS = [
  { value: false, label: 'Saves work' },
  { value: true, label: 'Saves fail' },
];

function DevSheet({ controls, onClose }: { controls: DevControls; onClose(): void }) {
  const { entitlement, library, feedback } = useStores();
  const settings = useStore(controls);

  function changeSettings(changes: Partial<DevSettings>) {
    controls.setState(changes);
    void entitlement.getState().refreshEntitlement();
  }

  function changeExpiry(shouldExpire: boolean) {
    changeSettings({ expiresAt: shouldExpire ? Date.now() + EXPIRY_DELAY_MS : undefined });
  }

  function addSampleModel() {
    onClose();
    if (library.getState().addCanvas(createSampleModel()).code !== 'added')
      feedback.getState().openUpgrade();
  }

  return (
    <Sheet title="Dev menu" closeLabel="Done" onClose={onClose}>
      <Section title="Tier">
        <SegmentedControl
          label="Tier"
          options={TIER_OPTIONS}
          value={settings.tier}
          onChange={(tier) => changeSettings({ tier, expiresAt: undefined })}
        />
      </Section>
      <Section title="Pro expires">
        <SegmentedControl
          label="Pro expires"
          options={EXPIRY_OPTIONS}
          value={settings.expiresAt !== undefined}
          onChange={changeExpiry}
        />
      </Section>
      <Section title="Subscription service">
        <SegmentedControl
          label="Subscription service"
          options={SERVICE_OPTIONS}
          value={settings.isEntitlementFailing}
          onChange={(isEntitlementFailing) => changeSettings({ isEntitlementFailing })}
        />
      </Section>
      <Section title="Storage">
        <SegmentedControl
          label="Storage"
          options={SAVE_OPTIONS}
          value={settings.isSaveFailing}
          onChange={(isSaveFailing) => changeSettings({ isSaveFailing })}
        />
      </Section>
      <LlmSection />
      <SpeechSection />
      <Button label="Add sample model" icon="add" onPress={addSampleModel} />
    </Sheet>
  );
}

export function DevMenu({ controls }: { controls: DevControls }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (useStore(controls, (settings) => settings.isMenuHidden)) return null;
  return (
    <>
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.tab}>
          <AppText variant="tag" color="surfaceBackground">
            DEV
          </AppText>
        </View>
      </Touchable>
      {isOpen && <DevSheet controls={controls} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: {
    position: 'absolute',
    right: 0,
    top: '72%',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  tab: {
    padding: SPACING.xs,
    borderTopLeftRadius: RADIUS.sm,
    borderBottomLeftRadius: RADIUS.sm,
    backgroundColor: colors.mutedText,
  },
}));
