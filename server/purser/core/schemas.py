"""Base classes and value types of the API. JSON is camelCase, and decimals are strings."""

from datetime import date
from decimal import Decimal
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 2000
MIN_REASON_LENGTH = 5
MAX_QUANTITY = 9999
MAX_AMOUNT = 999_999_999


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """Refuses unknown fields, so that a misspelt field is not dropped silently."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)

    def get_field_values(self, *, exclude: tuple[str, ...] = ()) -> dict[str, Any]:
        """Return the top-level values by attribute name, for assignment to a model."""
        return {name: value for name, value in self if name not in exclude}


def format_decimal(value: Decimal) -> str:
    return f"{value:f}"


def strip_trailing_zeros(value: Decimal) -> Decimal:
    return Decimal(format_decimal(value.normalize()))


def pad_to_two_decimals(value: Decimal) -> Decimal:
    """Return `value` with at least two decimals and no further trailing zeros: 2.4 is 2.40."""
    padded = value.quantize(Decimal("0.01"))
    return padded if padded == value else value.normalize()


DecimalString = Annotated[
    Decimal,
    PlainSerializer(format_decimal, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+(\.[0-9]+)?$"}),
]
NonNegativeQuantity = Annotated[
    DecimalString, Field(ge=0, le=MAX_QUANTITY, decimal_places=3), AfterValidator(strip_trailing_zeros)
]
Quantity = Annotated[
    DecimalString, Field(gt=0, le=MAX_QUANTITY, decimal_places=3), AfterValidator(strip_trailing_zeros)
]
UnitPrice = Annotated[
    DecimalString, Field(ge=0, le=MAX_AMOUNT, decimal_places=4), AfterValidator(pad_to_two_decimals)
]
Amount = Annotated[
    DecimalString, Field(ge=0, le=MAX_AMOUNT, decimal_places=3), AfterValidator(pad_to_two_decimals)
]
TaxRate = Annotated[
    DecimalString, Field(ge=0, le=100, decimal_places=3), AfterValidator(strip_trailing_zeros)
]

# PostgreSQL cannot store NUL in text.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
ShortText = Annotated[Text, StringConstraints(max_length=MAX_NAME_LENGTH)]
Name = Annotated[ShortText, StringConstraints(min_length=1)]
Note = Annotated[Text, StringConstraints(max_length=MAX_NOTE_LENGTH)]
Reason = Annotated[Note, StringConstraints(min_length=MIN_REASON_LENGTH)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2099, 12, 31))]
Language = Literal["en", "de", "fr", "es", "it"]
