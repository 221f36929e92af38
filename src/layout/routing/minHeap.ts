/** A binary heap that pops the item with the lowest `priority`. */
export class MinHeap<Item extends { priority: number }> {
  private readonly items: Item[] = [];

  push(item: Item): void {
    const { items } = this;
    let index = items.length;
    while (index > 0) {
      const parentIndex = (index - 1) >> 1;
      const parent = items[parentIndex];
      if (!parent || parent.priority <= item.priority) break;
      items[index] = parent;
      index = parentIndex;
    }
    items[index] = item;
  }

  pop(): Item | undefined {
    const { items } = this;
    const first = items[0];
    const last = items.pop();
    if (!last || last === first) return first;
    let index = 0;
    for (let childIndex = 1; childIndex < items.length; childIndex = 2 * index + 1) {
      let child = items[childIndex];
      const sibling = items[childIndex + 1];
      if (child && sibling && sibling.priority < child.priority) {
        child = sibling;
        childIndex++;
      }
      if (!child || child.priority >= last.priority) break;
      items[index] = child;
      index = childIndex;
    }
    items[index] = last;
    return first;
  }
}
