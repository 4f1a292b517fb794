"""The text of the terms page."""

from dataclasses import dataclass

from zumrud.localization import LocalizedText as Text


@dataclass(frozen=True)
class TermsSection:
    heading: Text
    # Pairs of a label and a value.
    rows: tuple[tuple[Text, Text], ...] = ()
    paragraphs: tuple[Text, ...] = ()


def repeat_text(template: str) -> Text:
    return Text(az=template, ru=template, en=template)


TITLE = Text(az="İstifadə şərtləri", ru="Условия использования", en="Terms of use")
VERSION = Text(az="Versiya {version}", ru="Версия {version}", en="Version {version}")
FREE = Text(az="Pulsuz", ru="Бесплатно", en="Free")

FEES = TermsSection(
    Text(az="Komissiyalar", ru="Комиссии", en="Fees"),
    rows=(
        (Text(az="Kartın buraxılması", ru="Выпуск карты", en="Issuing the card"), FREE),
        (
            Text(
                az="Kartdan və ya terminalda balans artımı",
                ru="Пополнение с карты или в терминале",
                en="Top-up by card or at a terminal",
            ),
            FREE,
        ),
        (
            Text(
                az="Zumrud istifadəçisinə köçürmə",
                ru="Перевод пользователю Zumrud",
                en="Transfer to a Zumrud user",
            ),
            FREE,
        ),
        (
            Text(
                az="Başqa bankın kartına köçürmə",
                ru="Перевод на карту другого банка",
                en="Transfer to another bank’s card",
            ),
            Text(
                az="{card_fee_rate}, ən azı {min_card_fee}",
                ru="{card_fee_rate}, минимум {min_card_fee}",
                en="{card_fee_rate}, at least {min_card_fee}",
            ),
        ),
    ),
)
LIMITS = TermsSection(
    Text(az="Limitlər", ru="Лимиты", en="Limits"),
    rows=(
        (
            Text(az="Bir balans artımı", ru="Одно пополнение", en="One top-up"),
            repeat_text("{min_topup} – {max_topup}"),
        ),
        (
            Text(az="Gündəlik köçürmələr", ru="Переводы в день", en="Transfers a day"),
            repeat_text("{daily_transfer_limit}"),
        ),
        (
            Text(az="Bir mobil ödəniş", ru="Одно пополнение мобильного", en="One mobile top-up"),
            repeat_text("{min_mobile} – {max_mobile}"),
        ),
        (
            Text(
                az="Gündəlik mobil ödənişlər",
                ru="Пополнения мобильного в день",
                en="Mobile top-ups a day",
            ),
            repeat_text("{daily_mobile_limit}"),
        ),
    ),
    paragraphs=(
        Text(
            az="Günlər və aylar Bakı vaxtı ilə hesablanır.",
            ru="Дни и месяцы считаются по бакинскому времени.",
            en="Days and months follow Baku time.",
        ),
    ),
)
BONUSES = TermsSection(
    Text(az="Bonuslar", ru="Бонусы", en="Bonuses"),
    rows=(
        (
            Text(
                az="Supermarket, aptek, yanacaq və ehtiyat hissələri",
                ru="Супермаркеты, аптеки, АЗС и автозапчасти",
                en="Supermarkets, pharmacies, fuel and auto parts",
            ),
            repeat_text("{high_rate}"),
        ),
        (
            Text(
                az="Digər yerli və onlayn ödənişlər",
                ru="Другие местные и онлайн-платежи",
                en="Other local and online payments",
            ),
            repeat_text("{standard_rate}"),
        ),
        (
            Text(az="Aylıq keşbek limiti", ru="Лимит кешбэка в месяц", en="Monthly cashback limit"),
            repeat_text("{cashback_cap}"),
        ),
        (
            Text(
                az="Hər {data_step} üçün mobil internet",
                ru="Мобильный интернет за каждые {data_step}",
                en="Mobile data for every {data_step}",
            ),
            Text(az="{data_step_mb} MB", ru="{data_step_mb} МБ", en="{data_step_mb} MB"),
        ),
        (
            Text(az="Aylıq internet limiti", ru="Лимит интернета в месяц", en="Monthly data limit"),
            Text(az="{data_cap_gb} GB", ru="{data_cap_gb} ГБ", en="{data_cap_gb} GB"),
        ),
    ),
    paragraphs=(
        Text(
            az="Bonuslar növbəti ayın 1-də ödənilir. Partnyorlarda keşbek daha yüksək ola bilər.",
            ru="Бонусы выплачиваются 1-го числа следующего месяца. У партнёров кешбэк бывает выше.",
            en="Bonuses are paid on the 1st of the next month. Partners may give a higher rate.",
        ),
        Text(
            az="Balans artımı, köçürmə, nağd və xarici ödənişlər bonus qazandırmır.",
            ru="За пополнения, переводы, наличные и зарубежные платежи бонусов нет.",
            en="Top-ups, transfers, cash and payments abroad earn nothing.",
        ),
        Text(
            az="Ödəniş geri qaytarılanda onun bonusları da geri alınır.",
            ru="При возврате платежа бонусы за него списываются.",
            en="When a payment is refunded, its bonuses are taken back.",
        ),
    ),
)
ACCOUNT = TermsSection(
    Text(az="Hesabınız", ru="Ваш счёт", en="Your account"),
    paragraphs=(
        Text(
            az="18 yaşı tamam olan hər kəs şəxsiyyətini təsdiqləyib bir hesab aça bilər.",
            ru="Счёт можно открыть с 18 лет после проверки личности: один на человека.",
            en="You can open one account from the age of 18, once your identity is verified.",
        ),
        Text(
            az="Giriş kodunu, SMS şifrəni və CVV-ni heç kimə, hətta dəstək xidmətinə də deməyin.",
            ru="Не сообщайте код доступа, код из SMS и CVV никому, даже поддержке.",
            en="Never share your passcode, an SMS code or your CVV, not even with support.",
        ),
        Text(
            az="Kontaktlarınız və məkanınız telefonunuzda qalır.",
            ru="Ваши контакты и местоположение остаются на телефоне.",
            en="Your contacts and location stay on your phone.",
        ),
    ),
)
CLOSURE = TermsSection(
    Text(az="Hesabın bağlanması", ru="Закрытие счёта", en="Closing your account"),
    paragraphs=(
        Text(
            az="Balans sıfırdırsa və gözləyən əməliyyat yoxdursa, Profildə bağlaya bilərsiniz.",
            ru="Счёт можно закрыть в профиле, если баланс нулевой и нет операций в обработке.",
            en="You can close it in Profile when the balance is zero and nothing is pending.",
        ),
        Text(
            az="Ödənilməmiş bonuslar və şəxsi məlumatlar silinir, əməliyyatlar saxlanılır.",
            ru="Невыплаченные бонусы сгорают, личные данные удаляются, операции хранятся.",
            en="Unpaid bonuses are lost, your details are erased and transaction records are kept.",
        ),
    ),
)
SECTIONS = (FEES, LIMITS, BONUSES, ACCOUNT, CLOSURE)
