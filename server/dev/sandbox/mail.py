"""A local SMTP server that keeps each message for the control page."""

import logging
from email.message import Message
from uuid import uuid4

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message as MessageHandler

from dev.sandbox.controls import register_table
from dev.sandbox.store import Collection

mails = Collection("mails")
register_table("Messages", mails, "to", "subject", "body")


class StoringHandler(MessageHandler):
    def handle_message(self, message: Message) -> None:
        body = str(message.get_payload())
        mails.put(str(uuid4()), {"to": message["To"], "subject": message["Subject"], "body": body})


def start_mail_server(port: int) -> None:
    logging.getLogger("mail.log").setLevel(logging.WARNING)
    Controller(StoringHandler(), hostname="127.0.0.1", port=port, ready_timeout=60).start()
