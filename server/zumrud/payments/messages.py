"""What a user is told about an autopay run."""

from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

PAID_BODY = LocalizedText(
    az="{nickname}: {amount}", ru="{nickname}: {amount}", en="{nickname}: {amount}"
)
DECLINED_BODY = LocalizedText(
    az="{nickname}: ödəniş qəbul edilmədi. Balansınızdan pul çıxılmayıb.",
    ru="{nickname}: платёж отклонён. Деньги не списаны.",
    en="{nickname}: the payment was declined. Nothing was charged.",
)

BILL_PAID = NotificationTemplate(
    kind="autopay_paid",
    tone=Tone.SUCCESS,
    target=Target.TRANSACTION,
    title=LocalizedText(
        az="Avtomatik ödəniş edildi", ru="Автоплатёж выполнен", en="Bill paid by autopay"
    ),
    body=PAID_BODY,
)
BILL_NOT_PAID = NotificationTemplate(
    kind="autopay_not_paid",
    tone=Tone.WARNING,
    target=Target.PAYEE,
    title=LocalizedText(az="Borc ödənilmədi", ru="Счёт не оплачен", en="Bill not paid"),
    body=DECLINED_BODY,
)
TOP_UP_PAID = NotificationTemplate(
    kind="monthly_top_up_paid",
    tone=Tone.SUCCESS,
    target=Target.TRANSACTION,
    title=LocalizedText(
        az="Aylıq balans artımı edildi",
        ru="Ежемесячное пополнение выполнено",
        en="Monthly top-up sent",
    ),
    body=PAID_BODY,
)
TOP_UP_NOT_PAID = NotificationTemplate(
    kind="monthly_top_up_not_paid",
    tone=Tone.WARNING,
    target=Target.PAYEE,
    title=LocalizedText(
        az="Aylıq balans artımı edilmədi",
        ru="Ежемесячное пополнение пропущено",
        en="Monthly top-up skipped",
    ),
    body=DECLINED_BODY,
)

BODY_BY_REASON = {
    "autopay_maximum_exceeded": LocalizedText(
        az="{nickname}: borc ({amount}) təyin etdiyiniz limitdən ({maximum}) çoxdur.",
        ru="{nickname}: сумма к оплате {amount} превышает ваш лимит {maximum}.",
        en="{nickname}: the amount due, {amount}, exceeds your limit of {maximum}.",
    ),
    "insufficient_balance": LocalizedText(
        az="{nickname}: balansda kifayət qədər vəsait yoxdur. Lazım olan məbləğ: {amount}.",
        ru="{nickname}: на балансе недостаточно средств, нужно {amount}.",
        en="{nickname}: your balance is too low to pay {amount}.",
    ),
    "card_frozen": LocalizedText(
        az="{nickname}: kartınız bloklanıb.",
        ru="{nickname}: ваша карта заморожена.",
        en="{nickname}: your card is frozen.",
    ),
    "kyc_not_approved": LocalizedText(
        az="{nickname}: şəxsiyyətiniz təsdiqlənənədək ödənişlər bağlıdır.",
        ru="{nickname}: платежи недоступны, пока личность не подтверждена.",
        en="{nickname}: payments are locked until your identity is verified.",
    ),
    "biller_unavailable": LocalizedText(
        az="{nickname}: təchizatçı bu gün cavab vermədi. Ödənişi özünüz edin.",
        ru="{nickname}: поставщик сегодня не отвечал. Оплатите счёт вручную.",
        en="{nickname}: the provider didn’t respond today. Please pay it yourself.",
    ),
    "biller_inactive": LocalizedText(
        az="{nickname}: təchizatçı artıq ödəniş qəbul etmir.",
        ru="{nickname}: поставщик больше не принимает платежи.",
        en="{nickname}: the provider no longer accepts payments.",
    ),
    "payment_in_progress": LocalizedText(
        az="{nickname}: əvvəlki ödəniş hələ gözləmədədir.",
        ru="{nickname}: предыдущий платёж ещё в обработке.",
        en="{nickname}: an earlier payment is still pending.",
    ),
    "unknown_subscriber": LocalizedText(
        az="{nickname}: abonent tapılmadı.",
        ru="{nickname}: абонент не найден.",
        en="{nickname}: the subscriber wasn’t found.",
    ),
    "wrong_operator": LocalizedText(
        az="{nickname}: nömrənin operatoru dəyişib. Balansı bir dəfə yeni operatorla artırın.",
        ru="{nickname}: у номера другой оператор. Пополните его один раз, выбрав нового.",
        en="{nickname}: the number changed operator. Top it up once with the new one.",
    ),
    "mobile_daily_limit_exceeded": LocalizedText(
        az="{nickname}: mobil ödənişlər üçün günlük limit dolub.",
        ru="{nickname}: исчерпан дневной лимит пополнений телефона.",
        en="{nickname}: you’ve reached today’s limit for mobile top-ups.",
    ),
}
