import { useState } from 'react';

import type { KeyEvent } from '../../services/hardwareInput';
import type { MenuItem } from '../../stores/app/feedbackStore';

/** The arrow keys highlight an enabled item, and Return chooses it. At first none is highlighted. */
export function useMenuKeys(items: readonly MenuItem[], onChoose: (item: MenuItem) => void) {
  const [highlightedItem, setHighlightedItem] = useState<MenuItem>();

  function handleKey({ code }: KeyEvent): boolean {
    const enabledItems = items.filter(({ isDisabled }) => !isDisabled);
    const index = enabledItems.findIndex((item) => item === highlightedItem);
    if (code === 'ArrowDown') setHighlightedItem(enabledItems[index + 1] ?? enabledItems[0]);
    else if (code === 'ArrowUp') setHighlightedItem(enabledItems[index - 1] ?? enabledItems.at(-1));
    else if (code === 'Enter' && highlightedItem && index >= 0) onChoose(highlightedItem);
    else return false;
    return true;
  }

  return { highlightedItem, handleKey };
}
