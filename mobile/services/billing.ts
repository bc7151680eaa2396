/** Reelbout has no paid tier. A build that gains one hands in its store's version of this. */
export interface BillingService {
  /** Each call gives the ids of what the user is then entitled to. */
  getEntitlements(): Promise<string[]>;
  purchase(id: string): Promise<string[]>;
  restore(): Promise<string[]>;
}
