from tests.factories import create_email, get_error_code


def test_header_of_another_organisation_is_refused(hotel, other_hotel):
    hotel.admin.org_id = other_hotel.id

    assert get_error_code(hotel.admin.request("GET", "/suppliers")) == "not_a_member"


def test_record_of_another_organisation_is_not_found(hotel, other_hotel):
    assert hotel.admin.request("GET", f"/suppliers/{other_hotel.supplier['id']}").status_code == 404


def test_deactivation_applies_to_the_next_request(hotel, requester):
    hotel.update_member(requester, active=False)

    assert get_error_code(requester.request("GET", "/sync")) == "not_a_member"


def test_last_admin_cannot_give_up_the_role(hotel):
    assert get_error_code(hotel.update_member(hotel.admin, roles=["requester"])) == "last_admin"


def test_only_an_admin_adds_members(requester):
    body = {"email": create_email(), "displayName": "New", "roles": ["admin"], "approvalLimit": None}

    assert get_error_code(requester.request("POST", "/memberships", body)) == "forbidden"


def test_address_is_a_member_once(hotel, requester):
    body = {"email": requester.email, "displayName": "Again", "roles": ["approver"], "approvalLimit": "0"}

    assert get_error_code(hotel.admin.request("POST", "/memberships", body)) == "duplicate_value"


def test_colleague_sees_no_address_or_approval_limit(requester, approver):
    document = approver.get(f"/memberships/{requester.membership_id}")

    assert (document["email"], document["approvalLimit"]) == (None, None)


def test_requester_sees_no_budget(hotel, requester):
    hotel.admin.put(f"/cost-centres/{hotel.cost_centre['id']}", {"name": "Kitchen", "monthlyBudget": "9000"})

    assert requester.get(f"/cost-centres/{hotel.cost_centre['id']}")["monthlyBudget"] is None
