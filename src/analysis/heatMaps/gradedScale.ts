/** From low to high. Lightness falls steadily, so the order also shows without colour vision. */
const GRADE_HEXES = ['#ffec8f', '#fecb66', '#fd9f4f', '#f0703f', '#c93a35'] as const;

export interface Grade {
  min: number;
  max: number;
  hex: string;
}

/**
 * Splits the distinct `values` into up to five grades of about as many values each, in ascending
 * order. Equal intervals would let one outlier push all the rest into the lowest grade.
 */
export function buildGrades(values: Iterable<number>): Grade[] {
  const sortedValues = [...new Set(values)].sort((first, second) => first - second);
  const gradeCount = Math.min(sortedValues.length, GRADE_HEXES.length);
  const getStartIndex = (gradeIndex: number) =>
    Math.round((gradeIndex * sortedValues.length) / gradeCount);
  return Array.from({ length: gradeCount }, (_, index) => {
    const gradeValues = sortedValues.slice(getStartIndex(index), getStartIndex(index + 1));
    const fraction = gradeCount === 1 ? 0.5 : index / (gradeCount - 1);
    return {
      min: gradeValues[0] ?? 0,
      max: gradeValues.at(-1) ?? 0,
      hex: GRADE_HEXES[Math.round(fraction * (GRADE_HEXES.length - 1))] ?? GRADE_HEXES[0],
    };
  });
}
