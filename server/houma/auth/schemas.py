import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field

from houma.schemas import ApiModel, Name
from houma.users.phone import MobilePhone
from houma.users.schemas import UserRead

CODE_DIGIT_COUNT = 6
MAX_TYPED_CODE_LENGTH = 20


def normalize_code(text: str) -> str:
    """Return the ASCII digits of a code typed in any script, with or without separators."""
    code = "".join(str(unicodedata.decimal(digit)) for digit in text if digit.isdecimal())
    if len(code) != CODE_DIGIT_COUNT:
        raise ValueError(f"code must have {CODE_DIGIT_COUNT} digits, got {len(code)}")
    return code


class SignInCodeCreate(ApiModel):
    phone: MobilePhone


class SignInCodeRead(ApiModel):
    resend_after_seconds: int
    expires_in_seconds: int


class SignInCreate(ApiModel):
    phone: MobilePhone
    code: Annotated[str, Field(max_length=MAX_TYPED_CODE_LENGTH), AfterValidator(normalize_code)]
    name: Name | None = None
    device_model: Name | None = None
    app_version: Name | None = None


class SignInRead(ApiModel):
    token: str
    user: UserRead


class CodeIncorrectDetails(ApiModel):
    remaining_attempts: int
