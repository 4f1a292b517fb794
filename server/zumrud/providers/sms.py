"""The SMS gateway."""

from zumrud.providers.client import ProviderClient


class SmsClient(ProviderClient):
    settings_name = "sms"

    def send_message(self, phone: str, text: str) -> None:
        self.send_request("POST", "/messages", {"phone": phone, "text": text})
