import type { ComponentType } from 'react';

import type { JumpCallbacks } from '../records/useJumpToRecord';
import { TableList } from '../tables/list/TableList';
import { ElementList } from './ElementList';
import { ViewList } from './ViewList';

export interface BrowseListProps extends JumpCallbacks {
  query: string;
}

interface BrowseTab {
  value: string;
  label: string;
  searchPlaceholder: string;
  List: ComponentType<BrowseListProps>;
}

export const BROWSE_TABS = [
  { value: 'views', label: 'Views', searchPlaceholder: 'Search views and folders', List: ViewList },
  {
    value: 'elements',
    label: 'Elements',
    searchPlaceholder: 'Search elements and folders',
    List: ElementList,
  },
  { value: 'tables', label: 'Tables', searchPlaceholder: 'Search tables', List: TableList },
] as const satisfies readonly BrowseTab[];

export type BrowseTabName = (typeof BROWSE_TABS)[number]['value'];
