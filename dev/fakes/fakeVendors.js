import { createEmitter } from './createEmitter'

const PLANS = [
  { id: 'monthly', priceText: '€3.99' },
  { id: 'yearly', priceText: '€29.99' },
]

/** Grants premium at once. Set `outcome` to 'cancelled' or 'failed' to simulate those. */
export function createFakeBilling() {
  let lastPurchase = null
  const billing = {
    outcome: 'purchased',
    getPlans: async () => PLANS,
    async purchase(plan, verify) {
      if (billing.outcome === 'cancelled') return null
      if (billing.outcome === 'failed') throw new Error('the fake store declined the payment')
      lastPurchase = { planId: plan.id, receipt: `fake-receipt-${Math.random().toString(36).slice(2)}` }
      return verify(lastPurchase)
    },
    restore: async (verify) => lastPurchase && verify(lastPurchase),
  }
  return billing
}

export function createFakePush() {
  const messages = createEmitter()
  const deviceToken = `fake-device-${Math.random().toString(36).slice(2)}`
  return { register: async () => deviceToken, onMessage: messages.subscribe, emitMessage: messages.emit }
}
