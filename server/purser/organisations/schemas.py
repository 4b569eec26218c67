from datetime import datetime
from typing import Annotated, Any, ClassVar, Literal, Self, get_args
from uuid import UUID
from zoneinfo import available_timezones

from babel.numbers import is_currency
from pydantic import AfterValidator, Field, StringConstraints, field_validator, model_validator

from purser.core.branding import DEFAULT_BRAND_COLOR
from purser.core.schemas import (
    Amount,
    ApiModel,
    DecimalString,
    EmailAddress,
    Language,
    Name,
    Note,
    RequestModel,
    TaxRate,
)
from purser.organisations.attachments import FileUrl
from purser.organisations.models import Role

MAX_LOCATION_COUNT = 1000


def validate_time_zone(name: str) -> str:
    if name not in available_timezones():
        raise ValueError(f"{name!r} is not an IANA time zone such as 'Europe/Berlin'")
    return name


def validate_currency(code: str) -> str:
    if not is_currency(code):
        raise ValueError(f"{code!r} is not an ISO 4217 currency code such as 'EUR'")
    return code


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
Currency = Annotated[str, StringConstraints(to_upper=True), AfterValidator(validate_currency)]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]
LocationType = Literal["store", "outlet"]


class MasterEdit(RequestModel):
    """All editable fields of a master record. A `baseRevision` other than the stored one is a conflict."""

    # Fields that the service handles itself.
    non_column_fields: ClassVar[tuple[str, ...]] = ()

    revision: UUID | None = None
    base_revision: UUID | None = None

    def get_column_values(self) -> dict[str, Any]:
        return self.get_field_values(exclude=("revision", "base_revision", *self.non_column_fields))


class MasterDocument(ApiModel):
    id: UUID
    org_id: UUID
    revision: UUID
    updated_at: datetime


class OrganisationEdit(MasterEdit):
    name: Name
    brand_color: HexColor
    brand_logo_url: FileUrl | None = None
    default_language: Language
    time_zone: TimeZone
    default_tax_rate: TaxRate


class OrganisationDocument(MasterDocument):
    name: str
    brand_color: str
    brand_logo_url: str | None
    currency: str
    default_language: Language
    time_zone: str
    default_tax_rate: DecimalString


class NewOrganisation(RequestModel):
    name: Name
    currency: Currency
    time_zone: TimeZone
    default_tax_rate: TaxRate
    default_language: Language = "en"
    brand_color: HexColor = DEFAULT_BRAND_COLOR
    location_name: Name
    cost_centre_name: Name
    admin_email: EmailAddress
    admin_name: Name


class LocationEdit(MasterEdit):
    name: Name
    type: LocationType
    address: Note = ""
    active: bool = True


class LocationDocument(MasterDocument):
    name: str
    type: LocationType
    address: str
    active: bool


class CostCentreEdit(MasterEdit):
    name: Name
    monthly_budget: Amount | None = None
    active: bool = True


class CostCentreDocument(MasterDocument):
    name: str
    monthly_budget: DecimalString | None = Field(
        description="Null unless the caller is an approver or admin."
    )
    active: bool


class MembershipEdit(MasterEdit):
    display_name: Name
    roles: list[Role] = Field(min_length=1, max_length=4)
    approval_limit: Amount | None = Field(description="Orders above it need approval. Null: no limit.")
    decision_limit: Amount | None = Field(None, description="The most an approver decides. Null: no limit.")
    location_ids: list[UUID] = Field(default_factory=list, max_length=MAX_LOCATION_COUNT)
    supplier_id: UUID | None = None
    active: bool = True

    @field_validator("roles")
    @classmethod
    def normalise_roles(cls, roles: list[Role]) -> list[Role]:
        return [role for role in get_args(Role) if role in roles]

    @field_validator("location_ids")
    @classmethod
    def normalise_location_ids(cls, location_ids: list[UUID]) -> list[UUID]:
        return sorted(set(location_ids))

    @model_validator(mode="after")
    def validate_supplier_role(self) -> Self:
        if ("supplier" in self.roles) != (self.supplier_id is not None):
            raise ValueError("supplierId must be set exactly when roles contains 'supplier'")
        if "supplier" in self.roles and len(self.roles) > 1:
            raise ValueError("the 'supplier' role cannot be combined with another role")
        return self


class MembershipCreate(MembershipEdit):
    non_column_fields = ("email", "send_invitation")

    email: EmailAddress
    send_invitation: bool = False


class MembershipDocument(MasterDocument):
    user_id: UUID
    display_name: str
    email: str | None = Field(None, description="Null unless the caller is this member or an admin.")
    roles: list[Role]
    approval_limit: DecimalString | None
    decision_limit: DecimalString | None
    location_ids: list[UUID]
    supplier_id: UUID | None
    active: bool


class OwnMembership(ApiModel):
    membership: MembershipDocument
    organisation: OrganisationDocument


class UserEdit(RequestModel):
    language: Language


class UserDocument(ApiModel):
    id: UUID
    email: str
    display_name: str
    language: Language


class EditConflictDocument(ApiModel):
    id: UUID
    entity: str
    doc_id: UUID
    losing_values: dict[str, Any]
    losing_author_name: str
    losing_edited_at: datetime
    winning_values: dict[str, Any]
    winning_author_name: str
    winning_edited_at: datetime
