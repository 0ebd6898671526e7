import type { Day, Instant } from '../calendar';

/** One payment of COD money by a courier. */
export interface CodReceipt {
  readonly id: string;
  readonly courier: string;
  /** What arrived, after the courier's fees. */
  readonly amount: number;
  readonly day: Day;
  readonly createdAt: Instant;
}
