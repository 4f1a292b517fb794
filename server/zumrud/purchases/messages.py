from dataclasses import replace

from zumrud.cards.errors import CardFrozenError, CardUnavailableError, KycNotApprovedError
from zumrud.debits.checks import InsufficientBalanceError
from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate
from zumrud.purchases.errors import ContactlessPaymentsDisabledError, OnlinePaymentsDisabledError

DECLINE_REASONS = {
    CardFrozenError.code: LocalizedText(
        az="Kartınız bloklanıb.", ru="Карта заморожена.", en="Your card is frozen."
    ),
    CardUnavailableError.code: LocalizedText(
        az="Kartınız bağlanıb.", ru="Карта закрыта.", en="Your card is closed."
    ),
    ContactlessPaymentsDisabledError.code: LocalizedText(
        az="Təmassız ödənişlər söndürülüb.",
        ru="Бесконтактная оплата выключена.",
        en="Contactless payments are turned off.",
    ),
    InsufficientBalanceError.code: LocalizedText(
        az="Balansda kifayət qədər vəsait yoxdur.",
        ru="Недостаточно средств.",
        en="Insufficient balance.",
    ),
    KycNotApprovedError.code: LocalizedText(
        az="Şəxsiyyətiniz təsdiqlənməyib.",
        ru="Ваша личность не подтверждена.",
        en="Your identity is not verified.",
    ),
    OnlinePaymentsDisabledError.code: LocalizedText(
        az="Onlayn ödənişlər söndürülüb.",
        ru="Онлайн-платежи выключены.",
        en="Online payments are turned off.",
    ),
}

PURCHASE_DECLINED = NotificationTemplate(
    kind="purchase_declined",
    tone=Tone.WARNING,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Alış rədd edildi", ru="Покупка отклонена", en="Purchase declined"),
    body=LocalizedText(
        az="{merchant}: {amount}. {reason}",
        ru="{merchant}: {amount}. {reason}",
        en="{merchant}: {amount}. {reason}",
    ),
)
PURCHASE_RELEASED = NotificationTemplate(
    kind="purchase_released",
    tone=Tone.INFO,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Alış ləğv edildi", ru="Покупка отменена", en="Purchase cancelled"),
    body=LocalizedText(
        az="{merchant}: {amount} balansınıza qaytarıldı.",
        ru="{merchant}: {amount} вернули на ваш баланс.",
        en="{merchant}: {amount} is back on your balance.",
    ),
)
REFUND = NotificationTemplate(
    kind="refund_received",
    tone=Tone.SUCCESS,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Vəsait qaytarıldı", ru="Получен возврат", en="Refund received"),
    body=PURCHASE_RELEASED.body,
)
REFUND_LESS_CASHBACK = replace(
    REFUND,
    body=LocalizedText(
        az="{merchant}: {amount} qaytarıldı. Bu alış üçün ödənilmiş {cashback} keşbek çıxıldı.",
        ru="{merchant}: вернули {amount} за вычетом уже выплаченного кешбэка {cashback}.",
        en="{merchant}: {amount} was refunded, less {cashback} of cashback already paid.",
    ),
)
