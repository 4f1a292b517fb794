from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

TRANSFER_RECEIVED = NotificationTemplate(
    kind="transfer_received",
    tone=Tone.SUCCESS,
    target=Target.TRANSACTION,
    title=LocalizedText(az="Köçürmə daxil oldu", ru="Вам пришёл перевод", en="Money received"),
    body=LocalizedText(
        az="{sender} sizə {amount} göndərdi",
        ru="{amount}, отправитель: {sender}",
        en="{sender} sent you {amount}",
    ),
)
