import { useExecute } from '../../../hooks/useExecute';
import { useFeedback } from '../../../hooks/useFeedback';
import type { RelationshipFields } from '../../../model/commands/command';
import { MAX_NAME_LENGTH } from '../../../model/limits';
import type { Relationship } from '../../../model/records';
import type { AccessType } from '../../../notation/relationshipTypes';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SelectField } from '../../ui/SelectField';

export const ACCESS_LABELS: Record<AccessType, string> = {
  access: 'Unspecified',
  read: 'Read',
  write: 'Write',
  readWrite: 'Read and write',
};

const STRENGTH_OPTIONS = [
  { value: undefined, label: 'Unspecified' },
  { value: '++', label: 'Strongly positive (++)' },
  { value: '+', label: 'Positive (+)' },
  { value: '-', label: 'Negative (-)' },
  { value: '--', label: 'Strongly negative (--)' },
];

const DIRECTION_OPTIONS = [
  { value: false, label: 'Undirected' },
  { value: true, label: 'Directed' },
];

interface AttributeProps {
  relationship: Relationship;
  onChange(fields: RelationshipFields): void;
}

function AccessTypeField({ relationship, onChange }: AttributeProps) {
  const currentType = relationship.accessType ?? 'access';
  return (
    <Section title="Access type">
      <SelectField
        label="Access type"
        valueLabel={ACCESS_LABELS[currentType]}
        getItems={() =>
          (Object.keys(ACCESS_LABELS) as AccessType[]).map((accessType) => ({
            label: ACCESS_LABELS[accessType],
            isChecked: accessType === currentType,
            onPress: () => onChange({ accessType }),
          }))
        }
      />
    </Section>
  );
}

function StrengthField({ relationship: { influenceModifier }, onChange }: AttributeProps) {
  const { requestText } = useFeedback();
  const currentOption = STRENGTH_OPTIONS.find(({ value }) => value === influenceModifier);

  async function requestOtherStrength(): Promise<void> {
    const text = await requestText({
      title: 'Influence strength',
      label: 'Strength, such as 7 or high',
      initialValue: influenceModifier ?? '',
      confirmLabel: 'Done',
      maxLength: MAX_NAME_LENGTH,
    });
    if (text !== undefined) onChange({ influenceModifier: text.trim() });
  }

  return (
    <Section title="Strength">
      <SelectField
        label="Strength"
        valueLabel={currentOption?.label ?? influenceModifier ?? ''}
        getItems={() => [
          ...STRENGTH_OPTIONS.map((option) => ({
            label: option.label,
            isChecked: option === currentOption,
            onPress: () => onChange({ influenceModifier: option.value }),
          })),
          { label: 'Other…', isChecked: !currentOption, onPress: requestOtherStrength },
        ]}
      />
    </Section>
  );
}

function DirectionField({ relationship, onChange }: AttributeProps) {
  return (
    <Section title="Direction">
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={relationship.isDirected ?? false}
        onChange={(isDirected) => onChange({ isDirected })}
      />
    </Section>
  );
}

/** The one attribute that an access, an influence or an association has. */
export function RelationshipAttributes({ relationship }: { relationship: Relationship }) {
  const execute = useExecute();
  const props: AttributeProps = {
    relationship,
    onChange: (fields) => execute([{ type: 'updateRelationship', id: relationship.id, fields }]),
  };
  switch (relationship.type) {
    case 'access':
      return <AccessTypeField {...props} />;
    case 'influence':
      return <StrengthField {...props} />;
    case 'association':
      return <DirectionField {...props} />;
    default:
      return null;
  }
}
