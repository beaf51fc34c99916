import asyncio

from aiosmtplib import SMTPException
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
    NameEmail,
)
from fastapi_mail.errors import ConnectionErrors

from app.config import WorkerSettings
from app.mail.messages import Mail

SENDER_NAME = "하루콩"
SMTP_TIMEOUT_SECONDS = 30


class MailDeliveryError(Exception):
    """The SMTP server was unreachable or refused the message."""


def send_smtp_mail(settings: WorkerSettings, mail: Mail) -> None:
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME=SENDER_NAME,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    # Clients show the last alternative that they support, so the HTML follows the text.
    message = MessageSchema(
        recipients=[NameEmail("", mail.recipient)],
        subject=mail.subject,
        body=mail.text,
        subtype=MessageType.plain,
        alternative_body=mail.html,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )
    try:
        asyncio.run(FastMail(config).send_message(message))
    except ConnectionErrors as error:
        raise MailDeliveryError(f"SMTP connection or login failed: {error}") from None
    except SMTPException as error:
        # The server's reply can quote the recipient, which must not reach the log.
        raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None
