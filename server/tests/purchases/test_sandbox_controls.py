from tests.support.builders import freeze_card


def test_purchase_clears_by_default(cardholder, sandbox):
    purchase = sandbox.run("make_purchase", phone=cardholder.user.phone, amount_minor=2_000)

    transaction = cardholder.client.get(f"/transactions/{purchase['transaction_id']}").json
    assert (transaction["status"], transaction["cashback_minor"]) == ("completed", 100)


def test_declined_purchase_is_not_cleared(cardholder, sandbox):
    freeze_card(cardholder)

    purchase = sandbox.run("make_purchase", phone=cardholder.user.phone, amount_minor=2_000)

    assert (purchase["status"], purchase["decline_reason"]) == ("declined", "card_frozen")


def test_authorization_can_be_voided(cardholder, sandbox):
    purchase = sandbox.run(
        "make_purchase", phone=cardholder.user.phone, amount_minor=2_000, is_authorization_only=True
    )

    sandbox.run("void_purchase", purchase_id=purchase["purchase_id"])

    assert cardholder.get_balance() == 10_000


def test_refund_defaults_to_the_remaining_amount(cardholder, sandbox):
    purchase = sandbox.run("make_purchase", phone=cardholder.user.phone, amount_minor=2_000)
    sandbox.run("refund_purchase", purchase_id=purchase["purchase_id"], amount_minor=500)

    sandbox.run("refund_purchase", purchase_id=purchase["purchase_id"])

    assert cardholder.get_balance() == 10_000
