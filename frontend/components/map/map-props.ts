import type { Branch } from '@karaoke/domain/contract';

export interface MapProps {
  /** At least one. */
  branches: readonly Branch[];
  /** The branches to open on, when not all of them. */
  focus?: readonly Branch[];
  height: number;
  /** Gets several branches when they share a spot. Without it the map is a still picture. */
  onSelect?: (branches: Branch[]) => void;
}
