"""The 3-D Secure page of the cardholder's bank. It answers any host, so a phone can open it."""

import json
from urllib.parse import urlsplit
from uuid import UUID

from flask import Blueprint, abort, redirect, render_template, request
from flask import Response as FlaskResponse
from werkzeug import Response

from dev.sandbox.acquirer import charges, decide_challenge
from dev.sandbox.store import Record
from zumrud.localization import Language, LocalizedText, Money

TEXTS = {
    "title": LocalizedText("Ödənişi təsdiq edin", "Подтвердите платёж", "Confirm this payment"),
    "hint": LocalizedText(
        "Yalnız bu ödənişi özünüz başlamısınızsa təsdiq edin.",
        "Подтверждайте, только если вы сами начали этот платёж.",
        "Approve only if you started this payment yourself.",
    ),
    "merchant": LocalizedText("Alan tərəf", "Получатель", "Merchant"),
    "amount": LocalizedText("Məbləğ", "Сумма", "Amount"),
    "card": LocalizedText("Kart", "Карта", "Card"),
    "approve": LocalizedText("Təsdiq et", "Подтвердить", "Approve"),
    "decline": LocalizedText("İmtina et", "Отклонить", "Decline"),
}

blueprint = Blueprint("three_d_secure", __name__, url_prefix="/3ds", template_folder="templates")


def replace_hostname(url: str) -> str:
    """Replace the loopback address, which a phone cannot reach, with the request's hostname."""
    parts = urlsplit(url)
    return parts._replace(netloc=f"{urlsplit(request.host_url).hostname}:{parts.port}").geturl()


def rewrite_challenge_url(response: FlaskResponse) -> FlaskResponse:
    """An `after_request` hook of the development API."""
    # A CORS preflight has the same endpoint, and no body.
    if request.endpoint != "topups.get_topup" or not response.is_json:
        return response
    body = response.get_json()
    if challenge_url := body.get("challenge_url"):
        response.data = json.dumps(body | {"challenge_url": replace_hostname(challenge_url)})
    return response


def get_charge(charge_id: UUID) -> Record:
    charge = charges.get(str(charge_id))
    # A charge that was cancelled before it arrived has no page.
    return charge if charge and "return_url" in charge else abort(404)


@blueprint.get("/<uuid:charge_id>")
def show_challenge(charge_id: UUID) -> Response | str:
    charge = get_charge(charge_id)
    if charge["status"] != "pending":
        return redirect(replace_hostname(charge["return_url"]), 303)
    language = Language(charge["language"])
    return render_template(
        "three_d_secure.html",
        language=language,
        texts={name: text.render(language) for name, text in TEXTS.items()},
        amount=Money(charge["amount_minor"]).render(language),
        masked_pan=charge["masked_pan"],
    )


@blueprint.post("/<uuid:charge_id>")
def submit_challenge(charge_id: UUID) -> Response:
    charge = get_charge(charge_id)
    decide_challenge(charge_id, "approve" if request.form["decision"] == "approve" else "decline")
    return redirect(replace_hostname(charge["return_url"]), 303)
