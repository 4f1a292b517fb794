from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

CASH_RECEIVED = NotificationTemplate(
    kind="cash_received",
    tone=Tone.SUCCESS,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Balans artırıldı", ru="Баланс пополнен", en="Balance topped up"),
    body=LocalizedText(
        az="Terminaldan {amount} daxil oldu. Komissiya yoxdur.",
        ru="Через терминал зачислено {amount}. Без комиссии.",
        en="{amount} arrived from a terminal. No fee.",
    ),
)
