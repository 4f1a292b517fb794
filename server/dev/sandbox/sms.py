"""The SMS gateway. It logs each code and keeps the message for the control page."""

import logging
import re
from uuid import uuid4

from flask import request

from dev.sandbox.controls import register_table
from dev.sandbox.providers import create_provider_blueprint
from dev.sandbox.store import Collection, Record

logger = logging.getLogger(__name__)

blueprint = create_provider_blueprint("sms")
sms_messages = Collection("sms_messages")
register_table("Messages", sms_messages, "phone", "code", "text")


@blueprint.post("/messages")
def send_message() -> Record:
    message = request.get_json()
    [code] = re.findall(r"[0-9]{6}", message["text"])
    message_id = f"sms_{uuid4().hex}"
    sms_messages.put(message_id, message | {"code": code})
    logger.info("SMS code for %s: %s", message["phone"], code)
    return {"id": message_id}
