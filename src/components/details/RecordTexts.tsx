import { useEditorState } from '../../context/editorContext';
import { getRecordText } from '../../model/editing/recordText';
import { OtherLanguages } from '../inspector/text/OtherLanguages';
import { Section } from '../ui/Section';
import { FormattedText } from './FormattedText';

/** A longer name can be cut off in the two lines of the panel's header. */
const MAX_HEADER_NAME_LENGTH = 32;

interface RecordTextsProps {
  recordId: string;
  /** False when the panel's header shows something else. */
  isNameInHeader?: boolean;
}

/** A record's name and description in all their languages. An empty text takes no room. */
export function RecordTexts({ recordId, isNameInHeader = true }: RecordTextsProps) {
  const model = useEditorState((state) => state.model);
  const name = getRecordText(model, recordId, 'name');
  const description = getRecordText(model, recordId, 'description');
  const isNameWhole =
    isNameInHeader && name.text.length <= MAX_HEADER_NAME_LENGTH && !name.text.includes('\n');
  return (
    <>
      {!isNameWhole && name.text !== '' && <FormattedText text={name.text} />}
      <OtherLanguages translations={name.translations} />
      {description.text.trim() !== '' && (
        <Section title="Description">
          <FormattedText text={description.text} />
          <OtherLanguages translations={description.translations} />
        </Section>
      )}
    </>
  );
}
