import { useState } from 'react';
import { View } from 'react-native';

import { ElementTile } from '../../../canvas/ElementTile';
import { RelationshipGlyph } from '../../../canvas/RelationshipGlyph';
import type { EndSummary, RelationshipOptions } from '../../../model/editing/connecting';
import {
  RELATIONSHIP_DEFINITIONS,
  type RelationshipType,
} from '../../../notation/relationshipTypes';
import type { RelationshipRequest } from '../../../stores/editor/workspaceStore';
import { createStyleHook } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

function EndLabel({ end }: { end: EndSummary }) {
  const styles = useStyles();
  return (
    <View style={styles.end}>
      {end.elementType && <ElementTile type={end.elementType} size={32} />}
      <AppText variant="emphasis" numberOfLines={2} style={styles.endName}>
        {end.name}
      </AppText>
    </View>
  );
}

/** Explains a short list, and names the types that Reverse would offer. */
function describeLimits({ types, reverseOnlyTypes }: RelationshipOptions): string {
  const reverseLabels = reverseOnlyTypes.map((type) => RELATIONSHIP_DEFINITIONS[type].label);
  const sentences = [
    types.length === 0 && 'No relationship is valid in this direction.',
    types.length === 1 &&
      types[0] === 'association' &&
      'Only an association is valid in this direction.',
    reverseLabels.length > 0 && `Valid only the other way: ${reverseLabels.join(', ')}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

interface TypeRowsProps {
  options: RelationshipOptions;
  onSelect(type: RelationshipType): void;
}

function TypeRows({ options: { source, target, types }, onSelect }: TypeRowsProps) {
  const styles = useStyles();
  return (
    <View>
      {types.map((type) => (
        <ListRow
          key={type}
          title={RELATIONSHIP_DEFINITIONS[type].label}
          detail={`${source.name} ${RELATIONSHIP_DEFINITIONS[type].phrase} ${target.name}`}
          leading={<RelationshipGlyph type={type} />}
          style={styles.row}
          onPress={() => onSelect(type)}
        />
      ))}
    </View>
  );
}

/** The two ends above the types that are valid from the first to the second. */
function Direction({ onReverse, ...props }: TypeRowsProps & { onReverse?: () => void }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.ends}>
        <View style={styles.direction}>
          <EndLabel end={props.options.source} />
          <Icon name="arrow-forward" size={16} color="mutedText" />
          <EndLabel end={props.options.target} />
        </View>
        {onReverse && (
          <Button variant="plain" icon="swap-horizontal" label="Reverse" onPress={onReverse} />
        )}
      </View>
      <TypeRows {...props} />
    </>
  );
}

interface RelationshipPickerProps {
  request: RelationshipRequest;
  onClose(): void;
}

export function RelationshipPicker({ request, onClose }: RelationshipPickerProps) {
  const styles = useStyles();
  const [isReversed, setIsReversed] = useState(false);
  const { reversedOptions } = request;
  const options = isReversed && reversedOptions ? reversedOptions : request.options;
  const limits = describeLimits(options);

  function selectType(type: RelationshipType): void {
    onClose();
    request.onSelect(type, isReversed);
  }

  return (
    <Sheet
      title={request.title}
      closeLabel={request.closeLabel}
      onClose={() => {
        onClose();
        request.onCancel?.();
      }}
    >
      <Direction
        options={options}
        onSelect={selectType}
        onReverse={reversedOptions && (() => setIsReversed(!isReversed))}
      />
      {limits !== '' && (
        <View style={styles.note}>
          <Icon name="information-circle-outline" size={16} color="mutedText" />
          <AppText variant="caption" color="mutedText" style={styles.endName}>
            {limits}
          </AppText>
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  ends: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm + 2,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.insetBackground,
  },
  direction: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  end: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  endName: { flexShrink: 1 },
  row: {
    minHeight: 54,
    gap: SPACING.lg,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs + 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  note: { flexDirection: 'row', gap: SPACING.xs + 2 },
}));
