"""Base class and field types of the request and response models."""

from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

IDEMPOTENCY_KEY_PATTERN = r"^[!-~]{1,128}$"
MAX_AMOUNT_MAD = 100_000_000
MAX_NAME_LENGTH = 80
MAX_NOTE_LENGTH = 200
CENTIME = Decimal("0.01")
MIN_NONZERO_DEGREES = 1e-12


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def reject_nul_character(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain U+0000")
    return text


def flush_to_zero(degrees: float) -> float:
    """PostgreSQL raises an underflow error in the trigonometry of a value such as 5e-324."""
    return degrees if abs(degrees) >= MIN_NONZERO_DEGREES else 0.0


def quantize_amount(amount: Decimal) -> Decimal:
    """Fix the exponent: 0e-999999 has no decimals, yet overflows PostgreSQL's numeric format."""
    return amount.quantize(CENTIME)


# PostgreSQL cannot store U+0000, so every string in a request is one of these types.
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_nul_character),
]
Note = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH),
    AfterValidator(reject_nul_character),
]
SearchText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_nul_character),
]

Latitude = Annotated[
    float, Field(ge=-90, le=90, allow_inf_nan=False), AfterValidator(flush_to_zero)
]
Longitude = Annotated[
    float, Field(ge=-180, le=180, allow_inf_nan=False), AfterValidator(flush_to_zero)
]

# Dirhams: Decimal in Python, a number with at most 2 decimals in JSON.
SignedAmount = Annotated[
    Decimal,
    Field(ge=-MAX_AMOUNT_MAD, le=MAX_AMOUNT_MAD, decimal_places=2),
    AfterValidator(quantize_amount),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
Amount = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT_MAD, decimal_places=2),
    AfterValidator(quantize_amount),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "minimum": 0}),
]
