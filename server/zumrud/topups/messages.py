from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

TOPUP_COMPLETED = NotificationTemplate(
    kind="topup_completed",
    tone=Tone.SUCCESS,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Balans artırıldı", ru="Баланс пополнен", en="Balance topped up"),
    body=LocalizedText(
        az="{amount}, kart: {card}", ru="{amount} с карты {card}", en="{amount} from card {card}"
    ),
)
TOPUP_FAILED = NotificationTemplate(
    kind="topup_failed",
    tone=Tone.WARNING,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Balans artırılmadı", ru="Пополнение не прошло", en="Top-up failed"),
    body=LocalizedText(
        az="{card} kartından {amount} çıxılmadı.",
        ru="{amount} не списаны с карты {card}.",
        en="{amount} was not taken from card {card}.",
    ),
)
