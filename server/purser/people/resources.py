from purser.organisations.replication import ChangeType, Collection
from purser.organisations.resources import MEMBERSHIPS
from purser.organisations.schemas import MembershipCreate, MembershipEdit
from purser.people import service
from purser.people.schemas import InvitationCreate

COLLECTIONS: list[Collection] = []

CHANGE_TYPES = [
    ChangeType("membership", "create", MembershipCreate, service.add_member, MEMBERSHIPS),
    ChangeType("membership", "update", MembershipEdit, service.update_member, MEMBERSHIPS),
    ChangeType("invitation", "create", InvitationCreate, service.invite_member),
]
