import { onTestFinished } from 'vitest';
import { startProductionEdges } from '../support/production';

export const SERVE = ['serve', '--no-web'];

export async function productionSetUp() {
  const edges = await startProductionEdges();
  onTestFinished(edges.close);
  return edges;
}
