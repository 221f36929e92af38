import type { PageOrientation, PrintDocument } from '../../services/sharing';
import { escapeMarkup } from '../markup';
import type { SvgDefinitions } from '../svg/svgDefinitions';
import { formatStyles } from './reportStyles';

/** A Content Security Policy that forbids scripts and external resources. */
const CONTENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

interface DocumentParts {
  title: string;
  orientation: PageOrientation;
  body: string;
  definitions: SvgDefinitions;
}

export function createHtmlDocument(parts: DocumentParts): PrintDocument {
  const { title, orientation, body, definitions } = parts;
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeMarkup(title)}</title>
<style>
${formatStyles(orientation)}
</style>
</head>
<body>
<svg class="definitions" aria-hidden="true">${definitions.formatDefinitions()}</svg>
${body}
</body>
</html>
`;
  return { html, orientation };
}
