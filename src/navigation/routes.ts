import type { VersionHeader } from '../storage/versions/version';

/** The sidebar's pages, in order. `icon` is the filled Ionicons name. */
export const PAGES = [
  { name: 'CanvasList', title: 'Canvases', icon: 'albums' },
  { name: 'RecentlyDeleted', title: 'Recently deleted', icon: 'trash' },
  { name: 'NotationGuide', title: 'Notation guide', icon: 'shapes' },
  { name: 'SkillPacks', title: 'Skill packs', icon: 'extension-puzzle' },
  { name: 'AiProvider', title: 'AI provider', icon: 'sparkles' },
  { name: 'Settings', title: 'Settings', icon: 'settings' },
] as const;

export type PageName = (typeof PAGES)[number]['name'];

export type RouteParameters = Record<PageName, undefined> & {
  Editor: { canvasId: string };
  Review: undefined;
  Versions: { canvasId: string };
  Version: { canvasId: string; version: VersionHeader };
};

declare global {
  // React Navigation types useNavigation() through this interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParameters {}
  }
}
