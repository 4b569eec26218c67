from zoneinfo import available_timezones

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


@router.get("/time-zones")
def list_time_zones(_user_id: CurrentUserId) -> list[str]:
    """The regional IANA time zones. A phone's JavaScript engine cannot list them."""
    return sorted(name for name in available_timezones() if "/" in name and not name.startswith("Etc/"))
