export const STATUS_TONES = {
  pending: 'warning',
  completed: 'accent',
  failed: 'danger',
  reversed: 'info',
};

/** True if the amount is not part of the balance. A refunded purchase is offset by its refund. */
export const isAmountVoid = ({ status, type }) =>
  status === 'failed' || (status === 'reversed' && type !== 'purchase');
