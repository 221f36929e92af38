/** The longest expression that is read, and the longest label that it can produce. */
export const MAX_LABEL_LENGTH = 4000;
/** Per label, including the fields in the values of other fields. */
const MAX_FIELD_COUNT = 200;
/** How often a value that holds fields of its own is expanded in turn. */
const MAX_EXPANSION_DEPTH = 5;

const FIELD_START = /\$(?:[a-z]+(?::source|:target)?)?\{/;
const TOKEN = new RegExp(`(\\\\[n:\\\\]|${FIELD_START.source}|[:}])`);
const ESCAPED_TEXTS = new Map([
  ['\\n', '\n'],
  ['\\:', ':'],
  ['\\\\', '\\'],
]);

/** `$view{property:Owner}` has the prefix `view`, the name `property` and the parameter `Owner`. */
export interface ExpressionField {
  prefix: string;
  name: string;
  parameters: readonly string[];
}

/** Undefined for an unknown field, which stays in the label as it was written. */
export type FieldReader = (field: ExpressionField) => string | undefined;

interface OpenField {
  startToken: string;
  completeParts: string[];
  currentPart: string;
}

function wrapLine(line: string, maxLength: number): string {
  const lines: string[] = [];
  for (const word of line.split(' ')) {
    const previous = lines.at(-1);
    if (previous === undefined || previous.length + 1 + word.length > maxLength) lines.push(word);
    else lines[lines.length - 1] = `${previous} ${word}`;
  }
  return lines.join('\n');
}

/** The fields that compute with their parameters and read no record. */
function applyFunction({ prefix, name, parameters }: ExpressionField): string | undefined {
  const [first = '', second, third = ''] = parameters;
  if (prefix !== '' || second === undefined) return undefined;
  if (name === 'if') return first.trim() === '' ? third : second;
  if (name === 'nvl') return first.trim() === '' ? second : first;
  if (name !== 'wordwrap' || !/^\d+$/.test(first)) return undefined;
  const lines = parameters.slice(1).join(':').split('\n');
  return lines.map((line) => wrapLine(line, Number(first))).join('\n');
}

function formatOpenField({ startToken, completeParts, currentPart }: OpenField): string {
  return startToken + [...completeParts, currentPart].join(':');
}

function appendText(field: OpenField, text: string): void {
  field.currentPart += text.slice(0, MAX_LABEL_LENGTH - field.currentPart.length);
}

/** Replaces the fields of a label expression in Archi's syntax, innermost first. */
export function expandExpression(expression: string, readField: FieldReader): string {
  let fieldCount = 0;

  function evaluateField(openField: OpenField, depth: number): string {
    fieldCount += 1;
    if (fieldCount > MAX_FIELD_COUNT) return '';
    const [name = '', ...parameters] = [...openField.completeParts, openField.currentPart];
    const field = { prefix: openField.startToken.slice(1, -1), name, parameters };
    const value = readField(field);
    if (value === undefined) return applyFunction(field) ?? `${formatOpenField(openField)}}`;
    const isExpandable = depth < MAX_EXPANSION_DEPTH && FIELD_START.test(value);
    return isExpandable ? expandText(value, depth + 1) : value;
  }

  function expandText(text: string, depth: number): string {
    const root: OpenField = { startToken: '', completeParts: [], currentPart: '' };
    const openFields: OpenField[] = [];
    for (const token of text.slice(0, MAX_LABEL_LENGTH).split(TOKEN)) {
      const field = openFields.at(-1);
      if (FIELD_START.test(token)) {
        openFields.push({ startToken: token, completeParts: [], currentPart: '' });
      } else if (field && token === ':') {
        field.completeParts.push(field.currentPart);
        field.currentPart = '';
      } else if (field && token === '}') {
        openFields.pop();
        appendText(openFields.at(-1) ?? root, evaluateField(field, depth));
      } else {
        appendText(field ?? root, ESCAPED_TEXTS.get(token) ?? token);
      }
    }
    for (const unclosedField of openFields) appendText(root, formatOpenField(unclosedField));
    return root.currentPart;
  }

  return expandText(expression, 0);
}
