from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from purser.core.schemas import MAX_NAME_LENGTH, ApiModel, DecimalString, Note, RequestModel, ShortText

MAX_EXTRA_PARAMETER_COUNT = 20

RejectionReason = Literal["missingName", "invalidQuantity", "missingPrice", "invalidPrice", "foreignCurrency"]
ParameterName = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[!-<>-~]{1,100}$")]
# Unlike other text, a password keeps its surrounding whitespace.
Password = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH, pattern=r"^[^\x00]*$")]


class ShopParameter(RequestModel):
    name: ParameterName
    value: Note


class ShopLoginFields(RequestModel):
    username: ShortText = ""
    method: Literal["POST", "GET"] = "POST"
    charset: Literal["UTF-8", "ISO-8859-1"] = "UTF-8"
    username_parameter: ParameterName = "USERNAME"
    password_parameter: ParameterName = "PASSWORD"
    hook_parameter: ParameterName = "HOOK_URL"
    extra_parameters: list[ShopParameter] = Field(default_factory=list, max_length=MAX_EXTRA_PARAMETER_COUNT)


class ShopLoginUpdate(ShopLoginFields):
    password: Password | None = Field(None, description="Null keeps the stored password.")

    @model_validator(mode="after")
    def require_distinct_names(self) -> Self:
        names = [self.username_parameter, self.password_parameter, self.hook_parameter]
        names += [parameter.name for parameter in self.extra_parameters]
        if len({name.lower() for name in names}) < len(names):
            raise ValueError("parameter names must be distinct, ignoring case")
        return self


class ShopLoginDocument(ShopLoginFields):
    has_password: bool = False


class ShopSessionCreate(RequestModel):
    supplier_id: UUID


class ShopSessionDocument(ApiModel):
    basket_id: UUID = Field(description="The id that the returned basket will have.")
    launch_url: str = Field(description="A single-use page that forwards the web view to the shop.")


class ShopItemDocument(ApiModel):
    id: UUID
    position: int
    name: str
    sku: str
    description: str
    unit: str
    pack_size: DecimalString
    quantity: DecimalString
    unit_price: DecimalString
    tax_rate: DecimalString


class RejectedLine(ApiModel):
    position: int
    name: str
    reason: RejectionReason
    currency: str


class ShopBasketDocument(ApiModel):
    id: UUID
    supplier_id: UUID
    returned_at: datetime
    expires_at: datetime = Field(description="The items can be ordered until then.")
    items: list[ShopItemDocument]
    rejected_lines: list[RejectedLine]
    excess_line_count: int = Field(description="The number of lines beyond the limit, which were not read.")
