"""Adds, invites and edits members, and audits each change of a permission."""

from typing import Any
from uuid import UUID

from purser.notifications.outbox import cancel_unsent_emails, queue_member_emails
from purser.organisations import memberships
from purser.organisations.context import TenantContext, WriteContext
from purser.organisations.errors import RecordInactiveError
from purser.organisations.models import Membership
from purser.organisations.records import get_record
from purser.organisations.schemas import MembershipCreate, MembershipEdit
from purser.people.audit import add_audit_entry
from purser.people.emails import INVITATION_EMAIL
from purser.people.schemas import InvitationCreate


def get_permissions(membership: Membership) -> dict[str, Any]:
    return {
        "roles": sorted(membership.roles),
        "approval_limit": membership.approval_limit,
        "decision_limit": membership.decision_limit,
        "location_ids": sorted(membership.location_ids),
        "supplier_id": membership.supplier_id,
        "active": membership.active,
    }


def queue_invitation(context: TenantContext, membership: Membership) -> None:
    cancel_unsent_emails(context, INVITATION_EMAIL, membership.id)
    queue_member_emails(context, INVITATION_EMAIL, membership.id, [membership])


def add_member(context: WriteContext, membership_id: UUID, edit: MembershipCreate) -> Membership:
    membership = memberships.create_membership(context, membership_id, edit)
    add_audit_entry(
        context,
        "memberAdded",
        author=context.member,
        subject_id=membership.id,
        subject_name=membership.display_name,
        new_values=get_permissions(membership),
    )
    if edit.send_invitation:
        queue_invitation(context, membership)
    return membership


def update_member(context: WriteContext, membership_id: UUID, edit: MembershipEdit) -> Membership:
    context.require_role("admin")
    previous = get_permissions(get_record(context, Membership, membership_id))
    membership = memberships.update_membership(context, membership_id, edit)
    changed = {name: value for name, value in get_permissions(membership).items() if value != previous[name]}
    if changed:
        add_audit_entry(
            context,
            "memberChanged",
            author=context.member,
            subject_id=membership.id,
            subject_name=membership.display_name,
            previous_values={name: previous[name] for name in changed},
            new_values=changed,
        )
    return membership


def invite_member(context: WriteContext, _doc_id: UUID, payload: InvitationCreate) -> None:
    context.require_role("admin")
    membership = get_record(context, Membership, payload.membership_id)
    if not membership.active:
        raise RecordInactiveError(entity="membership", name=membership.display_name)
    queue_invitation(context, membership)
