from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

SMS_CODE_TEXT = LocalizedText(
    az="Zumrud kodu: {code}. Heç kimə deməyin.",
    ru="Код Zumrud: {code}. Никому его не сообщайте.",
    en="Your Zumrud code is {code}. Never share it with anyone.",
)
SECURITY_ADVICE = LocalizedText(
    az="Bunu siz etməmisinizsə, dərhal dəstək xidmətinə yazın.",
    ru="Если это были не вы, сразу напишите в поддержку.",
    en="If this wasn’t you, contact support right away.",
)

NEW_SIGN_IN = NotificationTemplate(
    kind="new_sign_in",
    tone=Tone.WARNING,
    target=Target.PROFILE,
    title=LocalizedText(
        az="Hesabınıza yeni giriş", ru="Новый вход в аккаунт", en="New sign-in to your account"
    ),
    body=SECURITY_ADVICE,
)
PASSCODE_CHANGED = NotificationTemplate(
    kind="passcode_changed",
    tone=Tone.INFO,
    target=Target.PROFILE,
    title=LocalizedText(
        az="Giriş kodu dəyişdirildi", ru="Код доступа изменён", en="Your passcode was changed"
    ),
    body=SECURITY_ADVICE,
)
PHONE_CHANGED = NotificationTemplate(
    kind="phone_changed",
    tone=Tone.INFO,
    target=Target.PROFILE,
    title=LocalizedText(
        az="Mobil nömrəniz dəyişdirildi", ru="Номер телефона изменён", en="Your number was changed"
    ),
    body=SECURITY_ADVICE,
)
