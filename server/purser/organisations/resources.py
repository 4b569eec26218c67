from purser.organisations import memberships, schemas, service
from purser.organisations.context import MemberContext
from purser.organisations.models import CostCentre, EditConflict, Location, Membership, Organisation
from purser.organisations.replication import ALL_ROLES, ChangeType, Collection


def build_cost_centre_document(context: MemberContext, cost_centre: CostCentre) -> schemas.CostCentreDocument:
    document = schemas.CostCentreDocument.model_validate(cost_centre)
    if not context.member.has_role("approver", "admin"):
        document.monthly_budget = None
    return document


ORGANISATIONS = Collection(model=Organisation, document_type=schemas.OrganisationDocument, roles=ALL_ROLES)
MEMBERSHIPS = Collection(
    model=Membership,
    document_type=schemas.MembershipDocument,
    roles=ALL_ROLES,
    build_visibility_filter=memberships.build_membership_filter,
    build_document=memberships.build_membership_document,
)
LOCATIONS = Collection(model=Location, document_type=schemas.LocationDocument)
COST_CENTRES = Collection(
    model=CostCentre, document_type=schemas.CostCentreDocument, build_document=build_cost_centre_document
)
EDIT_CONFLICTS = Collection(model=EditConflict, document_type=schemas.EditConflictDocument, roles=("admin",))

COLLECTIONS = [ORGANISATIONS, MEMBERSHIPS, LOCATIONS, COST_CENTRES, EDIT_CONFLICTS]

CHANGE_TYPES = [
    ChangeType(
        "organisation", "update", schemas.OrganisationEdit, service.update_organisation, ORGANISATIONS
    ),
    ChangeType("user", "update", schemas.UserEdit, memberships.update_user),
    ChangeType("location", "create", schemas.LocationEdit, service.create_location, LOCATIONS),
    ChangeType("location", "update", schemas.LocationEdit, service.update_location, LOCATIONS),
    ChangeType("costCentre", "create", schemas.CostCentreEdit, service.create_cost_centre, COST_CENTRES),
    ChangeType("costCentre", "update", schemas.CostCentreEdit, service.update_cost_centre, COST_CENTRES),
    ChangeType("editConflict", "delete", None, service.delete_edit_conflict),
]
