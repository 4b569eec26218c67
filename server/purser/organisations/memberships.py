"""Users and their memberships."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from purser.core.database import Base
from purser.core.errors import NotFoundError
from purser.organisations.context import MemberContext, TenantContext, WriteContext
from purser.organisations.errors import DuplicateValueError, LastAdminError
from purser.organisations.master_data import create_master_record, update_master_record
from purser.organisations.models import Location, Membership, Organisation, Role, User
from purser.organisations.records import get_record, has_record, require_records
from purser.organisations.schemas import (
    MembershipCreate,
    MembershipDocument,
    MembershipEdit,
    OrganisationDocument,
    OwnMembership,
    UserEdit,
)

# Built once: these run under the sync lock for every order.
SELECT_ACTIVE_MEMBERS = select(Membership).where(Membership.org_id == bindparam("org_id"), Membership.active)
SELECT_MEMBERS_WITH_ROLE = SELECT_ACTIVE_MEMBERS.where(Membership.roles.contains(bindparam("roles")))
SELECT_MEMBER_OF_USER = SELECT_ACTIVE_MEMBERS.where(Membership.user_id == bindparam("user_id"))


def get_or_create_user(context: TenantContext, email: str, display_name: str) -> User:
    language = context.organisation.default_language
    context.session.execute(
        insert(User)
        .values(id=uuid4(), email=email, display_name=display_name, language=language)
        .on_conflict_do_nothing()
    )
    return context.session.scalars(select(User).where(User.email == email)).one()


def update_user(context: WriteContext, user_id: UUID, edit: UserEdit) -> None:
    if user_id != context.member.user_id:
        raise NotFoundError(entity="user", id=str(user_id))
    context.member.user.language = edit.language


def list_members_with_role(context: TenantContext, role: Role) -> Sequence[Membership]:
    return context.session.scalars(
        SELECT_MEMBERS_WITH_ROLE, {"org_id": context.org_id, "roles": [role]}
    ).all()


def find_active_member(context: TenantContext, user_id: UUID) -> Membership | None:
    return context.session.scalar(SELECT_MEMBER_OF_USER, {"org_id": context.org_id, "user_id": user_id})


def validate_references(context: WriteContext, edit: MembershipEdit) -> None:
    require_records(context, Location, edit.location_ids)
    if edit.supplier_id:
        # The catalogue feature imports this one, so its table is looked up by name.
        suppliers = Base.metadata.tables["suppliers"].c
        statement = select(suppliers.id).filter_by(id=edit.supplier_id, org_id=context.org_id)
        if context.session.scalar(statement) is None:
            raise NotFoundError(entity="supplier", id=str(edit.supplier_id))


def create_membership(context: WriteContext, membership_id: UUID, edit: MembershipCreate) -> Membership:
    context.require_role("admin")
    validate_references(context, edit)
    user = get_or_create_user(context, edit.email, edit.display_name)
    if has_record(context, Membership, Membership.user_id == user.id):
        raise DuplicateValueError(entity="membership", field="email", value=edit.email)
    return create_master_record(context, Membership, membership_id, edit, user=user)


def get_permission_scope(membership: Membership) -> tuple[object, ...]:
    return set(membership.roles), set(membership.location_ids), membership.supplier_id, membership.active


def update_membership(context: WriteContext, membership_id: UUID, edit: MembershipEdit) -> Membership:
    context.require_role("admin")
    membership = get_record(context, Membership, membership_id)
    validate_references(context, edit)
    previous_scope = get_permission_scope(membership)
    update_master_record(context, membership, edit)
    if get_permission_scope(membership) != previous_scope:
        membership.permission_epoch += 1
    if not list_members_with_role(context, "admin"):
        raise LastAdminError
    return membership


def build_membership_filter(context: MemberContext) -> ColumnElement[bool]:
    return Membership.id == context.member.id if context.member.has_role("supplier") else true()


def build_full_membership_document(membership: Membership) -> MembershipDocument:
    document = MembershipDocument.model_validate(membership)
    document.email = membership.user.email
    return document


def build_membership_document(context: MemberContext, membership: Membership) -> MembershipDocument:
    """Colleagues see what routing an approval needs; the address and the approval limit are private."""
    if membership.id == context.member.id or context.member.has_role("admin"):
        return build_full_membership_document(membership)
    document = MembershipDocument.model_validate(membership)
    document.approval_limit = None
    return document


def list_own_memberships(session: Session, user_id: UUID) -> list[OwnMembership]:
    statement = (
        select(Membership, Organisation)
        .join(Organisation, Organisation.id == Membership.org_id)
        .where(Membership.user_id == user_id, Membership.active)
        .order_by(Organisation.name)
    )
    return [
        OwnMembership(
            membership=build_full_membership_document(membership),
            organisation=OrganisationDocument.model_validate(organisation),
        )
        for membership, organisation in session.execute(statement)
    ]
