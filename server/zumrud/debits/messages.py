from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

PAYMENT_COMPLETED = NotificationTemplate(
    kind="payment_completed",
    tone=Tone.SUCCESS,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Ödəniş tamamlandı", ru="Платёж выполнен", en="Payment completed"),
    body=LocalizedText(
        az="{counterparty}: {amount}", ru="{counterparty}: {amount}", en="{counterparty}: {amount}"
    ),
)
PAYMENT_FAILED = NotificationTemplate(
    kind="payment_failed",
    tone=Tone.WARNING,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Ödəniş alınmadı", ru="Платёж не прошёл", en="Payment failed"),
    body=LocalizedText(
        az="{counterparty}: {amount} balansınıza qaytarıldı.",
        ru="{counterparty}: {amount} вернули на ваш баланс.",
        en="{counterparty}: {amount} is back on your balance.",
    ),
)
PAYMENT_REVERSED = NotificationTemplate(
    kind="payment_reversed",
    tone=Tone.WARNING,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Ödəniş geri qaytarıldı", ru="Платёж возвращён", en="Payment reversed"),
    body=PAYMENT_FAILED.body,
)
