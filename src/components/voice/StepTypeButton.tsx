import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAnchor } from '../../hooks/useAnchor';
import { useFeedback } from '../../hooks/useFeedback';
import { useTier } from '../../hooks/useTier';
import { isElementTypeLocked } from '../../model/limits';
import { ELEMENT_DEFINITIONS, ELEMENT_TYPES, type ElementType } from '../../notation/elementTypes';
import { RELATIONSHIP_DEFINITIONS } from '../../notation/relationshipTypes';
import type { MenuItem } from '../../stores/app/feedbackStore';
import type { PlanStep, StepEdit } from '../../voice/plan';
import { ElementTypeSheet } from '../editor/ElementTypeSheet';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Offered after the types that the name's words allow. */
const COMMON_TYPES: readonly ElementType[] = [
  'ApplicationComponent',
  'BusinessActor',
  'BusinessProcess',
  'DataObject',
  'Node',
  'ApplicationService',
];
const MAX_LISTED_TYPE_COUNT = 6;

interface StepTypeButtonProps {
  step: Extract<PlanStep, { kind: 'addElement' | 'addRelationship' }>;
  title: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  onEdit(edit: StepEdit): void;
}

/** Opens a menu of the likely types of an element, or the valid types of a relationship. */
export function StepTypeButton({ step, title, style, children, onEdit }: StepTypeButtonProps) {
  const [anchorRef, measureAnchor] = useAnchor();
  const { showMenu } = useFeedback();
  const tier = useTier();
  const [isChoosingType, setIsChoosingType] = useState(false);

  function getItems(): MenuItem[] {
    if (step.kind === 'addRelationship') {
      return step.validTypes.map((relationshipType) => ({
        label: RELATIONSHIP_DEFINITIONS[relationshipType].label,
        isChecked: relationshipType === step.relationship.type,
        onPress: () => onEdit({ relationshipType }),
      }));
    }
    const typeItems = [
      ...new Set([step.element.type, ...(step.guessedTypes ?? []), ...COMMON_TYPES]),
    ]
      .filter((type) => !isElementTypeLocked(type, tier))
      .slice(0, MAX_LISTED_TYPE_COUNT)
      .map((elementType) => ({
        label: ELEMENT_DEFINITIONS[elementType].label,
        isChecked: elementType === step.element.type,
        onPress: () => onEdit({ elementType }),
      }));
    return [
      ...typeItems,
      { label: 'All types…', hasDividerAbove: true, onPress: () => setIsChoosingType(true) },
    ];
  }

  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={`Change the type of ${title}`}
        style={style}
        onPress={async () => showMenu({ anchor: await measureAnchor(), items: getItems() })}
      >
        {children}
        <Icon name="chevron-down" size={12} color="mutedText" />
      </Touchable>
      {isChoosingType && (
        <ElementTypeSheet
          title={`Type of ${title}`}
          types={ELEMENT_TYPES}
          onSelect={(elementType) => {
            setIsChoosingType(false);
            onEdit({ elementType });
          }}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </>
  );
}
