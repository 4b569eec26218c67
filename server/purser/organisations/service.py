"""Creates organisations and edits their settings, locations and cost centres."""

from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from purser.core.branding import Brand
from purser.core.clock import get_current_time
from purser.core.file_storage import IMAGE_TYPES, get_storage_path
from purser.organisations.attachments import attach_file, parse_file_id
from purser.organisations.context import TenantContext, WriteContext, lock_organisation
from purser.organisations.errors import LastActiveRecordError
from purser.organisations.master_data import create_master_record, update_master_record
from purser.organisations.memberships import get_or_create_user
from purser.organisations.models import (
    STAFF_ROLES,
    CostCentre,
    EditConflict,
    Location,
    Membership,
    Organisation,
    SyncState,
)
from purser.organisations.records import delete_record, find_record, get_record, has_record
from purser.organisations.schemas import CostCentreEdit, LocationEdit, NewOrganisation, OrganisationEdit


def create_organisation(session: Session, settings: NewOrganisation) -> TenantContext:
    """Create an organisation with one location, one cost centre and an admin who holds every staff role."""
    org_id = uuid4()
    now = get_current_time()
    columns = settings.get_field_values(
        exclude=("location_name", "cost_centre_name", "admin_email", "admin_name")
    )
    session.add(Organisation(id=org_id, org_id=org_id, sync_version=1, updated_at=now, **columns))
    session.flush()
    session.add(SyncState(org_id=org_id, version=0))
    session.flush()

    context = lock_organisation(session, org_id)
    admin = get_or_create_user(context, settings.admin_email, settings.admin_name)
    context.stamp(
        Location(name=settings.location_name, type="store", address="", active=True, updated_at=now)
    )
    context.stamp(CostCentre(name=settings.cost_centre_name, active=True, updated_at=now))
    context.stamp(
        Membership(
            user=admin,
            display_name=settings.admin_name,
            roles=list(STAFF_ROLES),
            location_ids=[],
            active=True,
            updated_at=now,
        )
    )
    return context


def build_brand(context: TenantContext) -> Brand:
    organisation = context.organisation
    logo_url = organisation.brand_logo_url
    logo_path = get_storage_path(context.org_id, parse_file_id(logo_url)) if logo_url else None
    return Brand(name=organisation.name, color=organisation.brand_color, logo_path=logo_path)


def update_organisation(context: WriteContext, org_id: UUID, edit: OrganisationEdit) -> Organisation:
    context.require_role("admin")
    organisation = get_record(context, Organisation, org_id)
    if edit.brand_logo_url:
        attach_file(context, edit.brand_logo_url, organisation, IMAGE_TYPES)
    update_master_record(context, organisation, edit)
    return organisation


def require_remaining_active(context: WriteContext, edited_record: Location | CostCentre) -> None:
    """Every order needs an active location and an active cost centre."""
    model = type(edited_record)
    if not edited_record.active and not has_record(
        context, model, model.active.is_(True), model.id != edited_record.id
    ):
        raise LastActiveRecordError(name=edited_record.name)


def create_location(context: WriteContext, location_id: UUID, edit: LocationEdit) -> Location:
    return create_master_record(context, Location, location_id, edit)


def update_location(context: WriteContext, location_id: UUID, edit: LocationEdit) -> Location:
    context.require_role("admin")
    location = get_record(context, Location, location_id)
    update_master_record(context, location, edit)
    require_remaining_active(context, location)
    return location


def create_cost_centre(context: WriteContext, cost_centre_id: UUID, edit: CostCentreEdit) -> CostCentre:
    return create_master_record(context, CostCentre, cost_centre_id, edit)


def update_cost_centre(context: WriteContext, cost_centre_id: UUID, edit: CostCentreEdit) -> CostCentre:
    context.require_role("admin")
    cost_centre = get_record(context, CostCentre, cost_centre_id)
    update_master_record(context, cost_centre, edit)
    require_remaining_active(context, cost_centre)
    return cost_centre


def delete_edit_conflict(context: WriteContext, conflict_id: UUID) -> None:
    context.require_role("admin")
    # Two admins may dismiss the same conflict.
    if conflict := find_record(context, EditConflict, conflict_id):
        delete_record(context, conflict)
