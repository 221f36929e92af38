import { useExecute } from '../../../hooks/useExecute';
import type { View } from '../../../model/records';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';

const ROUTINGS = [
  { value: undefined, label: 'As drawn' },
  { value: 'manhattan', label: 'Right angles' },
] as const;

export function RoutingSection({ view }: { view: View }) {
  const execute = useExecute();
  return (
    <Section title="Connectors">
      <SegmentedControl<View['routing']>
        label="Connectors"
        options={ROUTINGS}
        value={view.routing}
        onChange={(routing) => execute([{ type: 'updateView', id: view.id, fields: { routing } }])}
      />
      {view.routing === 'manhattan' && (
        <AppText variant="caption" color="mutedText">
          Joints are kept, but have no effect and cannot be moved.
        </AppText>
      )}
    </Section>
  );
}
