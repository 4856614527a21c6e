import pytest

from app.adapters import AdapterError
from app.adapters.smtp_code_sender import SmtpCodeSender


@pytest.fixture
def send_code(create_production_settings):
    async def send_code(text="123456", **overrides):
        sender = SmtpCodeSender(create_production_settings(**overrides))
        await sender.send_code("+819012345678", "123456", text)

    return send_code


async def test_mail_is_addressed_to_the_number_at_the_gateway(send_code, smtp_gateway):
    await send_code()

    [message] = smtp_gateway.messages
    assert message["From"] == "codes@samemoon.example"
    assert message["To"] == "819012345678@sms.example"


async def test_non_ascii_text_arrives_unchanged(send_code, smtp_gateway):
    await send_code("コードは 123456 です")

    assert smtp_gateway.messages[0].get_content().strip() == "コードは 123456 です"


async def test_refusal_is_reported_without_the_number(send_code, smtp_gateway):
    smtp_gateway.reply = "550 No route to 819012345678"

    with pytest.raises(AdapterError, match=r"^SMTP delivery failed with SMTPDataError$"):
        await send_code()


async def test_code_is_not_sent_unencrypted_when_starttls_is_required(send_code, smtp_gateway):
    with pytest.raises(AdapterError):
        await send_code(smtp_security="starttls")

    assert smtp_gateway.messages == []
