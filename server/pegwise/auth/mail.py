"""The sign-in email and its delivery by SMTP."""

import logging
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from pegwise.config import SmtpSettings
from pegwise.errors import ApiError
from pegwise.schemas import Language

logger = logging.getLogger(__name__)

# Shorter than the app's 10 s request timeout, so that the app can report the cause.
SMTP_TIMEOUT_SECONDS = 8

SUBJECT_TEMPLATES: dict[Language, str] = {
    "en": "{code} is your Pegwise code",
    "zh": "Pegwise 验证码：{code}",
    "ja": "Pegwise の確認コード：{code}",
    "ko": "Pegwise 인증 코드: {code}",
}

BODY_TEMPLATES: dict[Language, str] = {
    "en": (
        "Enter this code in Pegwise to sign in:\n\n{code}\n\n"
        "It works once and expires in {minutes} minutes. "
        "If you didn't ask for it, you can ignore this email."
    ),
    "zh": (
        "请在 Pegwise 中输入以下验证码完成登录：\n\n{code}\n\n"
        "验证码 {minutes} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。"
    ),
    "ja": (
        "Pegwise に次の確認コードを入力してサインインしてください。\n\n{code}\n\n"
        "このコードは {minutes} 分間、1 回のみ有効です。"
        "お心当たりがない場合は、このメールを破棄してください。"
    ),
    "ko": (
        "Pegwise에 아래 인증 코드를 입력해 로그인하세요.\n\n{code}\n\n"
        "이 코드는 {minutes}분 동안 한 번만 사용할 수 있습니다. "
        "직접 요청하지 않았다면 이 메일을 무시하셔도 됩니다."
    ),
}


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


def compose_code_mail(recipient: str, language: Language, code: str, valid_minutes: int) -> Mail:
    return Mail(
        recipient=recipient,
        subject=SUBJECT_TEMPLATES[language].format(code=code),
        body=BODY_TEMPLATES[language].format(code=code, minutes=valid_minutes),
    )


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                recipients=[mail.recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value(),
                use_tls=settings.smtp_security == "tls",
                # The default, None, continues in clear text when the server offers no STARTTLS.
                start_tls=settings.smtp_security == "starttls",
                cert_bundle=str(settings.smtp_ca_file) if settings.smtp_ca_file else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery through %s failed: %s", settings.smtp_host, error)
            raise ApiError("mailUnavailable", "the email could not be sent") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        sender = Address(
            self._settings.smtp_sender.name, addr_spec=self._settings.smtp_sender.email
        )
        message["From"] = sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body, cte="quoted-printable")
        return message
