export const CURRENT_VERSION = '5.0.0';

/** How a model version differs from the current one. Archi applies these when it opens a file. */
export interface VersionRules {
  /** Before 3.0.0, a container without a size is as large as its content. */
  isSizeFromContent: boolean;
  /** Before 4.0.0, a file has ArchiMate 2's vocabulary, and is exported in the current version. */
  isLegacy: boolean;
  /** Before 4.4.0, the centred name of a group or grouping is drawn on the left. */
  isGroupCenterLeft: boolean;
  /** In 4.0.1 and 4.4.0, an outline has the opacity of its fill. */
  isLineOpacityShared: boolean;
  /** Before 5.0.0, the two figures of some element types have each other's number. */
  areFiguresSwapped: boolean;
}

export function getVersionRules(version = ''): VersionRules {
  const [major = 0, minor = 0] = version.split('.').map((part) => Number(part) || 0);
  return {
    isSizeFromContent: major < 3,
    isLegacy: major < 4,
    isGroupCenterLeft: major < 4 || (major === 4 && minor < 4),
    isLineOpacityShared: version === '4.0.1' || version === '4.4.0',
    areFiguresSwapped: major < 5,
  };
}
