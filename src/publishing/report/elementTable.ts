import { getSpecialization } from '../../model/folders/specializations';
import { getElementDisplayName } from '../../model/queries/queries';
import { sortByText } from '../../model/queries/sorting';
import { getViewElements } from '../../model/queries/viewElements';
import type { Element, Model } from '../../model/records';
import { ELEMENT_DEFINITIONS, getLayer, isJunctionType } from '../../notation/elementTypes';
import { LAYERS } from '../../notation/layers';
import { escapeMarkup } from '../markup';
import { formatDescription } from './descriptionHtml';

function formatType(model: Model, element: Element): string {
  const { label } = ELEMENT_DEFINITIONS[element.type];
  const specialization = getSpecialization(model, element);
  return specialization ? `${escapeMarkup(specialization.name)} (${label})` : label;
}

function formatProperties({ properties }: Element): string {
  return properties
    .filter(({ value }) => value.trim() !== '')
    .map(
      ({ name, value }) =>
        `<div class="property"><span class="muted">${escapeMarkup(name)}:</span> ${escapeMarkup(value)}</div>`,
    )
    .join('');
}

/** By layer, then by name. A junction is a part of its relationships, and is left out. */
function listElements(model: Model, viewId: string): Element[] {
  const getRank = ({ type }: Element) => LAYERS.indexOf(getLayer(type));
  const elements = getViewElements(model, viewId).filter(({ type }) => !isJunctionType(type));
  return sortByText(elements, getElementDisplayName).sort(
    (first, second) => getRank(first) - getRank(second),
  );
}

/** A column that no element fills is left out. Empty for a view without elements. */
export function formatElementTable(model: Model, viewId: string): string {
  const elements = listElements(model, viewId);
  if (elements.length === 0) return '';
  const columns = [
    {
      title: 'Description',
      cells: elements.map(({ description }) => formatDescription(description)),
    },
    { title: 'Properties', cells: elements.map(formatProperties) },
  ].filter(({ cells }) => cells.some((cell) => cell !== ''));

  const headings = columns.map(({ title }) => `<th>${title}</th>`).join('');
  const rows = elements.map((element, index) => {
    const name = `<th scope="row">${escapeMarkup(getElementDisplayName(element))}</th>`;
    const details = columns.map(({ cells }) => `<td>${cells[index]}</td>`).join('');
    return `<tr>${name}<td>${formatType(model, element)}</td>${details}</tr>`;
  });
  return `<div class="elements"><h3>Elements</h3><table${columns.length > 0 ? ' class="detailed"' : ''}>
<thead><tr><th class="name">Name</th><th class="type">Type</th>${headings}</tr></thead>
<tbody>
${rows.join('\n')}
</tbody>
</table></div>`;
}
