"""An onboarding session has passed only an SMS code, so these texts name no detail or reason."""

from zumrud.localization import LocalizedText
from zumrud.notifications.models import Target, Tone
from zumrud.notifications.service import NotificationTemplate

VERIFICATION_APPROVED = NotificationTemplate(
    kind="verification_approved",
    tone=Tone.SUCCESS,
    target=Target.VERIFICATION,
    title=LocalizedText(
        az="Şəxsiyyətiniz təsdiqləndi", ru="Личность подтверждена", en="Identity confirmed"
    ),
    body=LocalizedText(
        az="Yoxlama uğurla tamamlandı.",
        ru="Проверка успешно завершена.",
        en="Your documents passed the check.",
    ),
)
VERIFICATION_REJECTED = NotificationTemplate(
    kind="verification_rejected",
    tone=Tone.WARNING,
    target=Target.VERIFICATION,
    title=LocalizedText(
        az="Şəxsiyyətiniz təsdiqlənmədi",
        ru="Не удалось подтвердить личность",
        en="We couldn’t confirm your identity",
    ),
    body=LocalizedText(
        az="Səbəbə baxın və yenidən cəhd edin.",
        ru="Посмотрите причину и попробуйте ещё раз.",
        en="See what went wrong and try again.",
    ),
)
VERIFICATION_DECLINED = NotificationTemplate(
    kind="verification_declined",
    tone=Tone.WARNING,
    target=Target.VERIFICATION,
    title=VERIFICATION_REJECTED.title,
    body=LocalizedText(
        az="Davam etmək üçün dəstək xidmətinə yazın.",
        ru="Чтобы продолжить, напишите в поддержку.",
        en="Write to support to continue.",
    ),
)
APPROVAL_WITHDRAWN = NotificationTemplate(
    kind="approval_withdrawn",
    tone=Tone.WARNING,
    target=Target.VERIFICATION,
    title=LocalizedText(
        az="Ödənişlər dayandırılıb", ru="Платежи приостановлены", en="Payments are paused"
    ),
    body=LocalizedText(
        az="Şəxsiyyətinizi yenidən yoxlamalıyıq. Dəstək xidmətinə yazın.",
        ru="Нам нужно ещё раз проверить вашу личность. Напишите в поддержку.",
        en="We need to check your identity again. Please write to support.",
    ),
)
ATTEMPTS_RESET = NotificationTemplate(
    kind="verification_attempts_reset",
    tone=Tone.INFO,
    target=Target.VERIFICATION,
    title=LocalizedText(
        az="Yenidən cəhd edə bilərsiniz", ru="Можно попробовать снова", en="You can try again"
    ),
    body=LocalizedText(
        az="Dəstək xidməti şəxsiyyət yoxlamasını yenidən açdı.",
        ru="Поддержка снова открыла проверку личности.",
        en="Support has reopened your identity check.",
    ),
)
