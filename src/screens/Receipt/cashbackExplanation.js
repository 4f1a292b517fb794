const ZERO_RATE_REASONS = ['foreign', 'excluded'];

/** Returns the key of the sentence that explains a payment's cashback, or null if it has none. */
export function selectCashbackExplanation({
  status,
  cashback_rate_bp,
  cashback_reason,
  partner_id,
}) {
  if (status === 'failed') return null;
  if (ZERO_RATE_REASONS.includes(cashback_reason)) return cashback_reason;
  if (cashback_rate_bp === 0) return null;
  if (status === 'pending') return 'pending';
  if (status === 'reversed') return 'reversed';
  return cashback_reason ?? (partner_id ? 'partner' : 'standard');
}
