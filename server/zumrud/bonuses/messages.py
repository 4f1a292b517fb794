from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

CASHBACK_PAID = NotificationTemplate(
    kind="cashback_paid",
    tone=Tone.SUCCESS,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Keşbek ödənildi", ru="Кешбэк зачислен", en="Cashback paid"),
    body=LocalizedText(
        az="Balansınıza {amount} keşbek əlavə olundu.",
        ru="На ваш баланс зачислен кешбэк {amount}.",
        en="{amount} of cashback is now on your balance.",
    ),
)
DATA_DELIVERED = NotificationTemplate(
    kind="bonus_data_delivered",
    tone=Tone.SUCCESS,
    target=Target.BONUSES,
    title=LocalizedText(
        az="Bonus internet yükləndi", ru="Бонусный интернет зачислен", en="Bonus data added"
    ),
    body=LocalizedText(
        az="Mobil nömrənizə {data_mb} MB əlavə olundu.",
        ru="На ваш номер зачислено {data_mb} МБ.",
        en="{data_mb} MB is now on your mobile line.",
    ),
)
DATA_FAILED = NotificationTemplate(
    kind="bonus_data_failed",
    tone=Tone.WARNING,
    target=Target.BONUSES,
    title=LocalizedText(
        az="Bonus internet yüklənmədi",
        ru="Бонусный интернет не зачислен",
        en="Bonus data not added",
    ),
    body=LocalizedText(
        az="Operatorunuz {data_mb} MB bonusu qəbul etmədi. Dəstək xidmətinə yazın.",
        ru="Оператор не принял {data_mb} МБ. Напишите в поддержку.",
        en="Your operator didn't accept {data_mb} MB. Please write to support.",
    ),
)
