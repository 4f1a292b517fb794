from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

SELFIE_REJECTED = NotificationTemplate(
    kind="recovery_selfie_rejected",
    tone=Tone.WARNING,
    target=Target.PROFILE,
    title=LocalizedText(
        az="Giriş kodunu bərpa cəhdi",
        ru="Попытка сбросить код доступа",
        en="Passcode reset attempt",
    ),
    body=LocalizedText(
        az="Selfi yoxlamadan keçmədi. Bu siz deyildinizsə, dəstək xidmətinə yazın.",
        ru="Селфи не прошло проверку. Если это были не вы, напишите в поддержку.",
        en="A selfie didn’t pass the check. If this wasn’t you, write to support.",
    ),
)
