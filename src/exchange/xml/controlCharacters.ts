/** The controls that XML 1.0 cannot represent: all but tab, line feed and carriage return. */
const CONTROL = '[^\\t\\n\\r -\\uFFFF]';
const CONTROL_REFERENCE = '&#(?:x0*(?:[0-8BCEF]|1[\\dA-F])|0*(?:[0-8]|1[124-9]|2\\d|3[01]));';

const CONTROLS = new RegExp(`${CONTROL}+`, 'g');
const CONTROLS_IN_XML = new RegExp(`(?:${CONTROL}|${CONTROL_REFERENCE})+`, 'gi');
const WORD_CHARACTER = /\S/;
const WORD_CHARACTER_IN_XML = /[^\s<>"]/;

/** Word processors use a vertical tab as a line break, so removing a control would join two words. */
function replaceRuns(text: string, controls: RegExp, wordCharacter: RegExp): string {
  return text.replace(controls, (run, index: number) =>
    wordCharacter.test(text.charAt(index - 1)) &&
    wordCharacter.test(text.charAt(index + run.length))
      ? ' '
      : '',
  );
}

/** Controls between words become a space, and others are removed. */
export function replaceControls(text: string): string {
  return replaceRuns(text, CONTROLS, WORD_CHARACTER);
}

/** The same for a document, in which a control can also be a character reference. */
export function replaceControlsInXml(xml: string): string {
  return replaceRuns(xml, CONTROLS_IN_XML, WORD_CHARACTER_IN_XML);
}
