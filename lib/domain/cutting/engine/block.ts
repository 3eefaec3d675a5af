/** A part, or blocks pushed together with through cuts between them. Every size includes one kerf. */
export type Block = {
  length: number;
  width: number;
  /** The kind of part, or -1 for a group. */
  kind: number;
  rotated: boolean;
  /** Rips separate the children of a stack; crosscuts separate those of a row. */
  isStack: boolean;
  children: Block[];
};

const NO_CHILDREN: Block[] = [];

export const partBlock = (kind: number, length: number, width: number, rotated: boolean): Block => ({
  length,
  width,
  kind,
  rotated,
  isStack: false,
  children: NO_CHILDREN,
});

// Largest first leaves the waste in one corner and repeats fence settings.
const inStack = (a: Block, b: Block): number => b.length - a.length || b.width - a.width || a.kind - b.kind;
const inRow = (a: Block, b: Block): number => b.width - a.width || b.length - a.length || a.kind - b.kind;

/** Joins one or more blocks into a stack or a row. */
export function join(isStack: boolean, blocks: Block[]): Block {
  if (blocks.length === 1) return blocks[0];
  const children: Block[] = [];
  let along = 0;
  let across = 0;
  for (let i = 0; i < blocks.length; i++) {
    const block = blocks[i];
    along += isStack ? block.width : block.length;
    const side = isStack ? block.length : block.width;
    if (side > across) across = side;
    if (block.kind >= 0 || block.isStack !== isStack) children.push(block);
    else for (let j = 0; j < block.children.length; j++) children.push(block.children[j]);
  }
  children.sort(isStack ? inStack : inRow);
  const length = isStack ? across : along;
  return { length, width: isStack ? along : across, kind: -1, rotated: false, isStack, children };
}

export function partsOf(block: Block, found: Block[] = []): Block[] {
  if (block.kind >= 0) found.push(block);
  for (let i = 0; i < block.children.length; i++) partsOf(block.children[i], found);
  return found;
}
