import type Big from 'big.js';

import type { Decimal } from '../numbers/money';
import { fractionOf, type Size } from '../numbers/size';

export type Sawing = 'flatsawn' | 'quartersawn';

/** For each sawing, the change in width per point of moisture content: tangential when flatsawn, radial when quartersawn. */
export type MovementSpecies = { name: string; scientificName: string } & Record<Sawing, Decimal>;

/** Negative when the wood dries and shrinks. */
export const woodMovement = (species: MovementSpecies, sawing: Sawing, width: Size, moistureChange: Big): Size =>
  width.mul(fractionOf(species[sawing])).mul(fractionOf(moistureChange));
