"""Moroccan phone numbers, normalised to E.164 from every ordinary spelling."""

import re
import unicodedata
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from houma.errors import ErrorCode

MAX_PHONE_LENGTH = 40

# The library would read letters as keypad digits and accept extensions.
SPELLING_PATTERN = re.compile(r"[\d+()./\-‐-―]+")
# The library's table of allocated ranges lags behind the operators, so patterns decide.
MOBILE_PATTERN = re.compile(r"\+212[67][0-9]{8}")
MOBILE_OR_LANDLINE_PATTERN = re.compile(r"\+212[567][0-9]{8}")


def convert_to_e164(text: str) -> str | None:
    # Pasted numbers carry direction marks (category Cf) and no-break spaces.
    compact_text = "".join(
        character
        for character in text
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )
    if not SPELLING_PATTERN.fullmatch(compact_text):
        return None
    try:
        number = phonenumbers.parse(compact_text, "MA")
    except phonenumbers.NumberParseException:
        return None
    return f"+{number.country_code}{number.national_number}"


def normalize_phone(text: str, pattern: re.Pattern[str], description: str) -> str:
    phone = convert_to_e164(text)
    if phone is None or not pattern.fullmatch(phone):
        raise PydanticCustomError(
            ErrorCode.INVALID_PHONE.value,
            "phone must be {description}",
            {"description": description},
        )
    return phone


def normalize_mobile_phone(text: str) -> str:
    """Return the E.164 form of `text`, or raise `ValueError`."""
    return normalize_phone(text, MOBILE_PATTERN, "+212, then 6 or 7, then 8 digits")


def normalize_contact_phone(text: str) -> str:
    """Like `normalize_mobile_phone`, but also accept a landline."""
    return normalize_phone(text, MOBILE_OR_LANDLINE_PATTERN, "+212, then 5, 6 or 7, then 8 digits")


MobilePhone = Annotated[
    str, Field(max_length=MAX_PHONE_LENGTH), AfterValidator(normalize_mobile_phone)
]
ContactPhone = Annotated[
    str, Field(max_length=MAX_PHONE_LENGTH), AfterValidator(normalize_contact_phone)
]
