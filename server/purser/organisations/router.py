from fastapi import APIRouter

from purser.core.database import begin_snapshot
from purser.organisations import memberships
from purser.organisations.dependencies import CurrentUserId
from purser.organisations.schemas import OwnMembership

router = APIRouter(tags=["organisations"])


@router.get("/me/memberships")
def list_own_memberships(user_id: CurrentUserId) -> list[OwnMembership]:
    with begin_snapshot() as session:
        return memberships.list_own_memberships(session, user_id)
