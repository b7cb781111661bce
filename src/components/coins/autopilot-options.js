/** The user's words for each Autopilot strategy. */
export const AUTOPILOT_OPTIONS = [
  { value: 'smallest', title: 'Smallest First', description: 'Uses up small coins' },
  { value: 'largest', title: 'Largest First', description: 'Fewest coins, lowest fee' },
  { value: 'fifo', title: 'FIFO', description: 'Oldest coins first' },
  { value: 'lifo', title: 'LIFO', description: 'Newest coins first' },
  { value: 'consolidate', title: 'Consolidate', description: 'Merges all unfrozen coins into one' },
];
