/** The controls that XML 1.0 cannot represent: all but tab, line feed and carriage return. */
const CONTROLS = /[\0-\x08\v\f\x0E-\x1F]+/g;
/** On Hermes, this test takes a quarter of the time of a search for CONTROLS. */
const WITHOUT_CONTROLS = /^[ -\uFFFF\n\r\t]*$/;
const WORD_CHARACTER = /\S/;

/**
 * Controls between two of `wordCharacter` become a space, and others are removed. Word processors use
 * a vertical tab as a line break, so removing that would join two words.
 */
export function replaceControls(text: string, wordCharacter = WORD_CHARACTER): string {
  if (WITHOUT_CONTROLS.test(text)) return text;
  return text.replace(CONTROLS, (run, index: number) =>
    wordCharacter.test(text.charAt(index - 1)) &&
    wordCharacter.test(text.charAt(index + run.length))
      ? ' '
      : '',
  );
}
