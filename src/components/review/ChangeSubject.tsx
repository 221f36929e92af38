import { StyleSheet, View } from 'react-native';

import type { Mark } from '../../canvas/marks';
import type { RecordReference } from '../../model/comparison/differences';
import type { Model } from '../../model/records';
import { useColors } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { IconTile, RecordTile, ROW_TILE_SIZE } from '../records/RecordTile';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TABLE_ICONS: Partial<Record<RecordReference['table'], IconName>> = {
  canvas: 'albums-outline',
  folders: 'folder-outline',
  specializations: 'pricetag-outline',
};
const SIGN_SIZE = 18;

interface ChangeSubjectProps {
  /** The model that holds `subject`. */
  model: Model;
  subject: RecordReference;
  mark: Mark;
  title: string;
  detail: string;
  /** Shows the texts in full. */
  isFocused: boolean;
  onPress(): void;
}

/** Names what a change or conflict is about, under the sign that it has on the diagram. */
export function ChangeSubject({
  model,
  subject,
  mark,
  title,
  detail,
  isFocused,
  onPress,
}: ChangeSubjectProps) {
  const colors = useColors();
  const icon = TABLE_ICONS[subject.table];
  const lineCount = isFocused ? undefined : 2;
  const signColors = { backgroundColor: colors[mark.tone], borderColor: colors.surfaceBackground };
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      aria-selected={isFocused}
      accessibilityHint="Shows it on the view"
      style={styles.row}
      onPress={onPress}
    >
      <View>
        {icon ? (
          <IconTile icon={icon} size={ROW_TILE_SIZE} />
        ) : (
          <RecordTile model={model} recordId={subject.id} size={ROW_TILE_SIZE} />
        )}
        <View style={[styles.sign, signColors]}>
          <AppText
            variant="emphasis"
            color="surfaceBackground"
            allowFontScaling={false}
            style={styles.signText}
          >
            {mark.badge}
          </AppText>
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="emphasis" numberOfLines={lineCount}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={lineCount}>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flex: 1, gap: 2 },
  sign: {
    position: 'absolute',
    top: -6,
    left: -6,
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  signText: { fontSize: 12, lineHeight: 14 },
});
