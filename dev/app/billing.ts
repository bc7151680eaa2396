import type { BillingService } from '@reelbout/mobile/services/billing';

const nothing = async (): Promise<string[]> => [];

export const localBilling: BillingService = { getEntitlements: nothing, purchase: nothing, restore: nothing };
