from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

# A locked phone shows pushes, so the body leaves out the reply's text.
SUPPORT_REPLIED = NotificationTemplate(
    kind="support_replied",
    tone=Tone.INFO,
    target=Target.TICKET,
    title=LocalizedText(
        az="Dəstək xidməti cavab verdi", ru="Поддержка ответила", en="Support replied"
    ),
    body=LocalizedText(
        az="Cavabı oxumaq üçün söhbəti açın.",
        ru="Откройте чат, чтобы прочитать ответ.",
        en="Open the chat to read the reply.",
    ),
)
