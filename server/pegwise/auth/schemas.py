"""Request and response bodies of the sign-in routes."""

from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, Field

from pegwise.accounts.schemas import User
from pegwise.schemas import ApiModel, Language, Text

CODE_LENGTH = 6


def normalise_email(value: str) -> str:
    # Lower-casing a non-ASCII local part could map two mailboxes to one account.
    address = validate_email(value.strip(), allow_smtputf8=False, check_deliverability=False)
    if "=?" in address.local_part:
        # Mail libraries decode these, which would change the recipient.
        raise ValueError("the address contains an RFC 2047 encoded word")
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalise_email)]
# passlib raises an error for a secret over 4,096 characters.
Token = Annotated[Text, Field(max_length=4096)]


class EmailCodeRequest(ApiModel):
    email: EmailAddress
    language: Language = "en"


class EmailVerifyRequest(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class AppleSignInRequest(ApiModel):
    identity_token: Token
    nonce: Token = Field(description="Apple was sent the lower-case hex SHA-256 of this value.")


class AppleCallbackForm(BaseModel):
    """The fields of Apple's form_post that are passed on to the app."""

    id_token: Token | None = None
    error: Token | None = None
    state: Token | None = None


class Session(ApiModel):
    access_token: str
    refresh_token: str
    user: User
