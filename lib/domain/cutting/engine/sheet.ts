import type { Block } from './block';

/** One sheet or board with its parts. It never changes, so plans share and repeat it freely. */
export type Sheet = { stock: number; root: Block };
