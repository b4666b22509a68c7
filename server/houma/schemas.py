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

MAX_AMOUNT_MAD = 100_000_000
MAX_NAME_LENGTH = 80
MAX_NOTE_LENGTH = 200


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

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]

# Dirhams: Decimal in Python, a number with at most 2 decimals in JSON.
SignedAmount = Annotated[
    Decimal,
    Field(ge=-MAX_AMOUNT_MAD, le=MAX_AMOUNT_MAD, decimal_places=2),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
Amount = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT_MAD, decimal_places=2),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "minimum": 0}),
]
