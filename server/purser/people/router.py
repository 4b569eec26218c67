from typing import Annotated

from fastapi import APIRouter, Query

from purser.core.pagination import Page
from purser.organisations.context import begin_read
from purser.organisations.dependencies import CurrentPrincipal
from purser.people import audit
from purser.people.schemas import AuditEntryDocument, AuditQuery

router = APIRouter(tags=["audit-entries"])


@router.get("/audit-entries")
def list_audit_entries(
    principal: CurrentPrincipal, query: Annotated[AuditQuery, Query()]
) -> Page[AuditEntryDocument]:
    """Changes of permissions and prices, newest first. For admins."""
    with begin_read(principal) as context:
        return audit.list_audit_entries(context, query)
