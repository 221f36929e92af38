/** The controls that XML 1.0 cannot represent: all but tab, line feed and carriage return. */
const CONTROLS = /[\0-\x08\v\f\x0E-\x1F]+/g;
const CONTROL_REFERENCES = /&#(?:x0*(?:[0-8BCEF]|1[\dA-F])|0*(?:[0-8]|1[124-9]|2\d|3[01]));/gi;
const WORD_CHARACTER = /\S/;
const WORD_CHARACTER_IN_XML = /[^\s<>"]/;

/** Word processors use a vertical tab as a line break, so removing a control would join two words. */
function replaceRuns(text: string, wordCharacter: RegExp): string {
  return text.replace(CONTROLS, (run, index: number) =>
    wordCharacter.test(text.charAt(index - 1)) &&
    wordCharacter.test(text.charAt(index + run.length))
      ? ' '
      : '',
  );
}

/** Controls between words become a space, and others are removed. */
export function replaceControls(text: string): string {
  return replaceRuns(text, WORD_CHARACTER);
}

/** The same for a document, in which a control can also be a character reference. */
export function replaceControlsInXml(xml: string): string {
  return replaceRuns(xml.replace(CONTROL_REFERENCES, '\0'), WORD_CHARACTER_IN_XML);
}
