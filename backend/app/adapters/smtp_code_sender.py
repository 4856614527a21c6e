from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import format_datetime

import aiosmtplib

from app.adapters.protocols import AdapterError
from app.clock import get_now
from app.config import ProductionSettings


@dataclass(frozen=True)
class SmtpCodeSender:
    """Mails the text to `<digits of the number>@<sms_gateway_domain>`, which forwards it by SMS."""

    settings: ProductionSettings

    async def send_code(self, phone: str, code: str, text: str) -> None:
        settings = self.settings
        # There is no subject, because gateways prepend it to the SMS.
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = f"{phone.removeprefix('+')}@{settings.sms_gateway_domain}"
        message["Date"] = format_datetime(get_now())
        message.set_content(text)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() or None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=settings.adapter_timeout_seconds,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can quote the phone number.
            raise AdapterError(f"SMTP delivery failed with {type(error).__name__}") from error
