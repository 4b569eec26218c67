"""Asks a supplier for a customer number, and records the answer."""

from uuid import UUID

from sqlalchemy import ColumnElement, true

from purser.catalogue.models import Supplier
from purser.notifications.outbox import queue_email
from purser.notifications.service import notify_members
from purser.orders.errors import SupplierEmailMissingError
from purser.orders.notices import list_users_of_supplier
from purser.organisations.context import MemberContext, WriteContext
from purser.organisations.master_data import write_values
from purser.organisations.memberships import find_active_member, list_members_with_role
from purser.organisations.records import (
    get_active_record,
    get_matching_record,
    get_record,
    has_record,
    require_unused_id,
)
from purser.organisations.schemas import MasterEdit
from purser.suppliers import errors
from purser.suppliers.emails import CUSTOMER_NUMBER_EMAIL
from purser.suppliers.models import CustomerNumberRequest
from purser.suppliers.schemas import CustomerNumberAnswerCreate, CustomerNumberRequestCreate


def build_request_filter(context: MemberContext) -> ColumnElement[bool]:
    if context.member.has_role("supplier"):
        return CustomerNumberRequest.supplier_id == context.member.supplier_id
    return true()


def dispatch_request(context: WriteContext, request: CustomerNumberRequest, supplier: Supplier) -> None:
    """Put `request` in the supplier's inbox. Without a login, e-mail it and tell the admins."""
    if recipients := list_users_of_supplier(context, supplier.id):
        request.channel = "inbox"
    elif supplier.email:
        request.channel = "email"
        request.email_status = "queued"
        queue_email(
            context, CUSTOMER_NUMBER_EMAIL, request.id, recipient=supplier.email, language=supplier.language
        )
        recipients = [admin for admin in list_members_with_role(context, "admin") if admin != context.member]
    else:
        raise SupplierEmailMissingError(name=supplier.name)
    params = {"name": request.requester_name, "supplierName": supplier.name, "text": request.message}
    notify_members(context, recipients, "customerNumberRequested", request, **params)


def request_customer_number(
    context: WriteContext, request_id: UUID, payload: CustomerNumberRequestCreate
) -> CustomerNumberRequest:
    context.require_role("requester", "admin")
    require_unused_id(context, CustomerNumberRequest, request_id)
    supplier = get_active_record(context, Supplier, payload.supplier_id)
    if supplier.customer_number:
        raise errors.CustomerNumberExistsError(name=supplier.name)
    is_open = CustomerNumberRequest.closed_at.is_(None)
    if has_record(context, CustomerNumberRequest, CustomerNumberRequest.supplier_id == supplier.id, is_open):
        raise errors.CustomerNumberAlreadyRequestedError(name=supplier.name)

    request = CustomerNumberRequest(
        id=request_id,
        supplier_id=supplier.id,
        supplier_name=supplier.name,
        requester_id=context.member.user_id,
        requester_name=context.member.display_name,
        message=payload.message,
        status="requested",
        created_at=context.now,
    )
    dispatch_request(context, request, supplier)
    context.stamp(request)
    supplier.customer_number_status = "requested"
    context.stamp(supplier)
    return request


def answer_request(
    context: WriteContext, _answer_id: UUID, payload: CustomerNumberAnswerCreate
) -> CustomerNumberRequest:
    """A supplier user answers; an admin enters an answer that came by e-mail or telephone."""
    context.require_role("supplier", "admin")
    request = get_matching_record(
        context, CustomerNumberRequest, payload.request_id, build_request_filter(context)
    )
    if request.closed_at is not None:
        raise errors.CustomerNumberAlreadyAnsweredError(name=request.answered_by_name)
    request.status = "granted" if payload.customer_number else "refused"
    request.customer_number = payload.customer_number
    request.reason = payload.reason
    request.answered_by_name = context.member.display_name
    request.closed_at = context.now
    context.stamp(request)

    supplier = get_record(context, Supplier, request.supplier_id)
    if payload.customer_number:
        # A new revision, so that an admin's concurrent edit of the supplier is reported as a conflict.
        write_values(context, supplier, MasterEdit(), {"customer_number": payload.customer_number})
    supplier.customer_number_status = "granted" if supplier.customer_number else "refused"
    context.stamp(supplier)

    requester = find_active_member(context, request.requester_id)
    if requester and requester != context.member:
        kind = "customerNumberGranted" if payload.customer_number else "customerNumberRefused"
        params = {"name": supplier.name, "number": payload.customer_number, "text": payload.reason}
        notify_members(context, [requester], kind, request, **params)
    return request
