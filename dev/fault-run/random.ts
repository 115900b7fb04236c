import { createHash } from 'node:crypto';

import { v4 as createUuid } from 'uuid';

export interface Random {
  /** Returns an integer from 0 up to, but not including, `limit`. */
  drawInteger: (limit: number) => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
  drawUuid: () => string;
}

export function createRandom(seed: string): Random {
  let drawCount = 0;
  const drawBytes = (): Buffer =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest();
  const drawInteger = (limit: number): number =>
    drawBytes().readUInt32BE() % limit;
  return {
    drawInteger,
    drawItem: <Item>(items: readonly Item[]) =>
      items[drawInteger(items.length)] as Item,
    drawUuid: () => createUuid({ random: drawBytes().subarray(0, 16) }),
  };
}
