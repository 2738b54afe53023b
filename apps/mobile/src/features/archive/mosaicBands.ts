interface Band<Item> {
  aspectRatio: number;
  /** Each column takes `share` parts of the width, and stacks its items. */
  columns: { share: number; items: { item: Item; place: number }[] }[];
}

/** Bands of three lead with one large photo, on alternate sides. What is left over shares a row. */
export function mosaicBands<Item>(all: readonly Item[]): Band<Item>[] {
  const left = all.map((item, place) => ({ item, place }));
  const bands: Band<Item>[] = [];
  while (left.length > 0) {
    const items = left.splice(0, left.length === 4 ? 2 : 3);
    if (items.length < 3) {
      const columns = items.map((one) => ({ share: 1, items: [one] }));
      bands.push({ aspectRatio: items.length === 1 ? 4 / 3 : 2, columns });
    } else {
      const columns = [
        { share: 2, items: items.slice(0, 1) },
        { share: 1, items: items.slice(1) },
      ];
      bands.push({ aspectRatio: 3 / 2, columns: bands.length % 2 ? columns.reverse() : columns });
    }
  }
  return bands;
}
