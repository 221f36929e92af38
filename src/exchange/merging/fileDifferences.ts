import type { PausableTask } from '../../tasks/pausableTask';
import { findDifferences, type Difference } from '../../model/comparison/differences';
import type { Field } from '../../model/comparison/fields';
import { isViewOrderChanged } from '../../model/comparison/ordering';
import { appendToGroup } from '../../model/queries/references';
import type { Model } from '../../model/records';
import type { ImportOptions } from '../importModel';
import { collectReferenceClosure, createExcerpt, planExcerpts } from './excerpt';
import { pinArchiVersion, projectModel } from './projection';
import { createSampler } from './sampling';

/** Both formats keep these, and an excerpt lacks the items to compare them by. */
const STACKING_FIELDS: readonly (Field | undefined)[] = ['stacking', 'connectionStacking'];

/** How the file was read, which a converted excerpt must repeat. */
interface FileTraits {
  filterContent(model: Model): Model;
  normalizeModel(model: Model): Model;
  options: ImportOptions;
}

interface FileComparison {
  fileDifferences: Difference[];
  /** The folders that `base` has in the file's format. */
  exportedFolders: Model['folders'];
}

/**
 * The differences from `base` to `theirs`, without those that an export in the format of `theirs`
 * causes by itself. To find those, samples of the differing records are exported and imported.
 */
export function* findFileDifferences(
  base: Model,
  theirs: Model,
  { filterContent, normalizeModel, options }: FileTraits,
): PausableTask<FileComparison> {
  const before = filterContent(base);
  const isStackedPerSource = theirs.canvas.originalFormat === 'archi';
  const differences = findDifferences(before, theirs, { isStackedPerSource });
  yield 0.3;

  const getSampleId = createSampler({ before, after: theirs });
  const sampleIds = differences.map((difference) =>
    difference.kind === 'added' || STACKING_FIELDS.includes(difference.field)
      ? undefined
      : getSampleId(difference),
  );
  const source = pinArchiVersion(base);
  const excerpts = planExcerpts(source, new Set(sampleIds.filter((id) => id !== undefined)), {
    comparesViewOrder: isViewOrderChanged(before, theirs),
  });

  /** The fields in which a converted sample still differs. Undefined stands for its deletion. */
  const fieldsBySampleId = new Map<string, (Field | undefined)[]>();
  let projection = base;
  for (const [index, { ids, sampleIds: comparedIds }] of excerpts.entries()) {
    yield 0.5 + (0.5 * index) / excerpts.length;
    const converted = projectModel(createExcerpt(source, ids), theirs, options);
    projection = normalizeModel(filterContent(converted));
    const fileExcerpt = createExcerpt(theirs, collectReferenceClosure(theirs, [...ids]));
    for (const { id, kind, field } of findDifferences(projection, fileExcerpt, { comparedIds })) {
      if (kind !== 'added' && comparedIds.has(id)) appendToGroup(fieldsBySampleId, id, field);
    }
  }

  const fileDifferences = differences.filter(({ table, id, kind, field }, index) => {
    const sampleId = sampleIds[index];
    if (sampleId !== undefined) return fieldsBySampleId.get(sampleId)?.includes(field);
    return kind !== 'added' || table === 'canvas' || !projection[table].has(id);
  });
  return { fileDifferences, exportedFolders: projection.folders };
}
