import { PAGE_MARGIN_PT, type PageOrientation } from '../../services/sharing';
import { FONT_STACK } from '../markup';
import { PAPER_COLORS } from '../paper';

const { primaryText, mutedText, accent, border, insetBackground, canvasBackground } = PAPER_COLORS;

const COMMON_STYLES = `
:root { color-scheme: only light; }
* { box-sizing: border-box; }
body { margin: 0; color: ${primaryText}; background: ${canvasBackground}; font: 15px/1.5 ${FONT_STACK}; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
h1, h2, h3, p, figure { margin: 0; }
h1 { font-size: 2.6em; line-height: 1.15; letter-spacing: -0.02em; }
h2 { font-size: 1.55em; line-height: 1.25; letter-spacing: -0.01em; }
h3 { margin: 1.6em 0 0.5em; font-size: 1.05em; }
a { color: inherit; text-decoration: none; }
.definitions { position: absolute; width: 0; height: 0; }
.muted { color: ${mutedText}; }
.number { margin-right: 0.5em; color: ${accent}; font-variant-numeric: tabular-nums; }
.cover h1::before { content: ''; display: block; width: 56px; margin-bottom: 24px; border-top: 6px solid ${accent}; }
.cover .muted { margin: 0.8em 0 1.8em; font-size: 1.15em; }
.text { max-width: 52em; }
.text p, .text li, .property { white-space: pre-wrap; }
.text > * + * { margin-top: 0.5em; }
.text ul { margin-bottom: 0; padding: 0; list-style: none; }
.text > ul:first-child { margin-top: 0; }
.text li { display: flex; gap: 0.4em; }
.text li.nested { margin-left: 1.5em; }
.marker { flex: none; min-width: 1em; color: ${mutedText}; }
nav h3 { margin: 1.2em 0 0.2em; font-size: 0.9em; color: ${mutedText}; }
nav h2 { margin-bottom: 0.6em; }
nav a { display: flex; padding: 0.4em 0; border-bottom: 1px solid ${border}; }
nav .number { flex: none; min-width: 2em; }
nav .muted { margin-left: auto; padding-left: 1em; text-align: right; overflow-wrap: normal; }
.diagram { margin: 0.6em 0; }
.diagram svg { display: block; height: auto; margin: 0 auto; }
.legend { display: flex; flex-wrap: wrap; gap: 0.25em 1.3em; margin: 0.4em 0 0; padding: 0; list-style: none; font-size: 0.85em; }
.legend li { display: flex; align-items: center; gap: 0.4em; }
.legend svg { flex: none; }
.swatch { flex: none; width: 1em; height: 1em; border: 1px solid ${mutedText}; border-radius: 3px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 0.92em; }
th, td { padding: 0.4em 0.7em; border-bottom: 1px solid ${border}; text-align: left; vertical-align: top; }
thead th { background: ${insetBackground}; }
tbody th { font-weight: 600; }
.name, .type { width: 20%; }
.name:nth-last-child(2), .type:last-child { width: 50%; }`;

const SCREEN_STYLES = `
body { max-width: 1280px; margin: 0 auto; padding: 0 clamp(16px, 4vw, 48px); }
body > header, nav, section { padding: 48px 0; }
nav, section { border-top: 1px solid ${border}; }
nav a:hover, .back { color: ${accent}; }
.back { float: right; margin-left: 1em; padding: 0.3em 0; }
.diagram, .elements { overflow-x: auto; }
.diagram svg { width: 100%; max-width: var(--width); min-width: calc(var(--width) * 0.6); }
table.detailed { min-width: 640px; }`;

const PRINT_STYLES = `
body { font-size: 9.5pt; }
.cover { padding-top: 20%; }
.cover ~ nav, .cover ~ section { page-break-before: always; }
.back { display: none; }
.diagram svg { width: var(--page-share); }
h2, h3, section > header { page-break-after: avoid; }
.diagram, .legend, .elements, tr, nav a { page-break-inside: avoid; }`;

export function formatStyles(orientation: PageOrientation): string {
  return `@page { size: A4 ${orientation}; margin: ${PAGE_MARGIN_PT}pt; @bottom-right { content: counter(page); font: 8pt ${FONT_STACK}; color: ${mutedText}; } }
@page :first { @bottom-right { content: none; } }${COMMON_STYLES}
@media screen {${SCREEN_STYLES}
}
@media print {${PRINT_STYLES}
}`;
}
