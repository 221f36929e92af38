/**
 * A spreadsheet runs a CSV cell that starts like a formula, unless a prefix precedes it. A text that
 * already has the prefix gets another, so that removing one always restores it.
 */
function createFormulaEscape(prefix: "'" | ' ') {
  const formula = new RegExp(`^${prefix}*[=+\\-@\\t\\r]`);
  return {
    escapeCell: (text: string) => (formula.test(text) ? prefix + text : text),
    unescapeCell: (text: string) =>
      text.startsWith(prefix) && formula.test(text) ? text.slice(prefix.length) : text,
  };
}

export const SPREADSHEET_ESCAPE = createFormulaEscape("'");

/** What Archi's "Excel compatible" option writes. Archi would show an apostrophe as text. */
export const ARCHI_ESCAPE = createFormulaEscape(' ');
