const MIN_IMPROVEMENT = 1e-9;

interface ResidualPaths {
  targetCosts: number[];
  /** The source from which each target is reached. */
  targetParents: number[];
  /** The target from which each source is reached by undoing flow, or -1 at the path's start. */
  sourceParents: number[];
}

/** Runs Bellman-Ford over the residual graph, from every source that has supply left. */
function findCheapestPaths(
  supplies: number[],
  costs: number[][],
  flows: number[][],
): ResidualPaths {
  const sourceCosts = supplies.map((supply): number => (supply > 0 ? 0 : Infinity));
  const sourceParents = supplies.map(() => -1);
  const targetCosts = costs[0]!.map(() => Infinity);
  const targetParents = costs[0]!.map(() => -1);
  for (let hasImproved = true; hasImproved;) {
    hasImproved = false;
    for (let source = 0; source < supplies.length; source++) {
      for (let target = 0; target < targetCosts.length; target++) {
        const cost = costs[source]![target]!;
        if (sourceCosts[source]! + cost < targetCosts[target]! - MIN_IMPROVEMENT) {
          targetCosts[target] = sourceCosts[source]! + cost;
          targetParents[target] = source;
          hasImproved = true;
        }
        const canUndo = flows[source]![target]! > 0;
        if (canUndo && targetCosts[target]! - cost < sourceCosts[source]! - MIN_IMPROVEMENT) {
          sourceCosts[source] = targetCosts[target]! - cost;
          sourceParents[source] = target;
          hasImproved = true;
        }
      }
    }
  }
  return { targetCosts, targetParents, sourceParents };
}

/**
 * Returns the least mean cost of moving `sourceCounts` onto `targetCounts`, by successive shortest
 * paths. The counts are integers with equal totals; `costs` is indexed by source, then target.
 */
export function computeEarthMoverDistance(
  sourceCounts: readonly number[],
  targetCounts: readonly number[],
  costs: number[][],
): number {
  const supplies = [...sourceCounts];
  const demands = [...targetCounts];
  const flows = costs.map((row) => row.map(() => 0));
  let totalCost = 0;

  for (let lastTarget = 0; lastTarget < demands.length; lastTarget++) {
    while (demands[lastTarget]! > 0) {
      const { targetCosts, targetParents, sourceParents } = findCheapestPaths(
        supplies,
        costs,
        flows,
      );
      const path: { source: number; target: number; undoneTarget: number }[] = [];
      for (let target = lastTarget; target >= 0;) {
        const source = targetParents[target]!;
        path.push({ source, target, undoneTarget: sourceParents[source]! });
        target = sourceParents[source]!;
      }
      const capacities = path.map(({ source, undoneTarget }) =>
        undoneTarget < 0 ? supplies[source]! : flows[source]![undoneTarget]!,
      );
      const amount = Math.min(demands[lastTarget]!, ...capacities);
      for (const { source, target, undoneTarget } of path) {
        flows[source]![target]! += amount;
        if (undoneTarget < 0) supplies[source]! -= amount;
        else flows[source]![undoneTarget]! -= amount;
      }
      demands[lastTarget]! -= amount;
      totalCost += amount * targetCosts[lastTarget]!;
    }
  }
  return totalCost / sourceCounts.reduce((sum, count) => sum + count, 0);
}
