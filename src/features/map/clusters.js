import { isInView, projectPoint } from './regions';

/** The space that one marker reserves, in points. */
export const MARKER_WIDTH = 72;
export const MARKER_HEIGHT = 50;

const NEIGHBOUR_OFFSETS = [0, -1, 1].flatMap((column) => [0, -1, 1].map((row) => [column, row]));

/**
 * Groups the points in view so that no two markers overlap. Each cluster is drawn at its `leader`,
 * the earliest of its `members` in `points`, so order `points` by importance.
 */
export function buildClusters(points, region, size) {
  // A cell is as large as a marker, so it holds one leader and only neighbours can overlap it.
  const clusterByCell = new Map();

  function findOverlappingCluster(x, y, column, row) {
    for (const [columnOffset, rowOffset] of NEIGHBOUR_OFFSETS) {
      const cluster = clusterByCell.get(`${column + columnOffset}:${row + rowOffset}`);
      const isOverlapping =
        cluster &&
        Math.abs(cluster.x - x) < MARKER_WIDTH &&
        Math.abs(cluster.y - y) < MARKER_HEIGHT;
      if (isOverlapping) return cluster;
    }
    return null;
  }

  for (const point of points) {
    if (!isInView(point, region, size, MARKER_WIDTH)) continue;
    const { x, y } = projectPoint(point, region, size);
    const column = Math.floor(x / MARKER_WIDTH);
    const row = Math.floor(y / MARKER_HEIGHT);
    const cluster = findOverlappingCluster(x, y, column, row);
    if (cluster) cluster.members.push(point);
    else clusterByCell.set(`${column}:${row}`, { x, y, leader: point, members: [point] });
  }
  return [...clusterByCell.values()];
}
