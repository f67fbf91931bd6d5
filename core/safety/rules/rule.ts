import type { RedFlag } from '../redFlag';

export interface RedFlagRule extends RedFlag {
  /** The message must assert at least one of these. */
  signs?: RegExp[];
  /** The message must also assert all of these, in any sentence. */
  context?: RegExp[];
  /** A harmless look-alike that disables the rule. */
  unless?: RegExp;
  needsFever?: boolean;
  minAgeDays?: number;
  /** Exclusive. */
  maxAgeDays?: number;
}
