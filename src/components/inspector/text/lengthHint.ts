/** The count appears from this fraction of the limit. */
const COUNT_THRESHOLD = 0.9;

/** Tells the user about the length limit once it matters. */
export function getLengthHint(length: number, limit: number): string | undefined {
  if (length > limit)
    return `This imported text is over the limit of ${limit} characters. It is kept whole, and can be edited but not made longer.`;
  return length >= limit * COUNT_THRESHOLD ? `${length} of ${limit} characters` : undefined;
}
