from zumrud.transactions.errors import PaymentRefusedError


class NothingDueError(PaymentRefusedError):
    code = "nothing_due"
    message = "The subscriber's amount due is 0."


class AmountDueChangedError(PaymentRefusedError):
    code = "amount_due_changed"
    message = "expected_due_minor differs from the biller's current details.due_minor."


class AmountAboveDueError(PaymentRefusedError):
    code = "amount_above_due"
    message = "amount_minor is above details.due_minor."


class InvoiceAmountMismatchError(PaymentRefusedError):
    code = "invoice_amount_mismatch"
    message = "amount_minor must equal details.due_minor for an invoice."


class PaymentInProgressError(PaymentRefusedError):
    code = "payment_in_progress"
    message = "An earlier payment of this bill is still pending."


class AutopayMaximumExceededError(PaymentRefusedError):
    code = "autopay_maximum_exceeded"
    message = "The amount due is above the payee's autopay_max_minor."
