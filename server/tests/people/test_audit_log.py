import pytest

from tests.factories import get_error_code


def list_entries(hotel, **params):
    return hotel.admin.get("/audit-entries", **params)["items"]


def set_price(hotel, article, unit_price):
    body = {"articleId": article["id"], "unitPrice": unit_price, "validFrom": "2090-01-01"}
    return hotel.admin.post("/prices", body)


def test_changed_limit_is_logged_with_its_author(hotel, requester):
    hotel.update_member(requester, approvalLimit="800")

    entry = list_entries(hotel)[0]

    assert (entry["authorName"], entry["subjectName"], entry["previousValues"], entry["newValues"]) == (
        "Admin",
        "Head chef",
        {"approvalLimit": "500.00"},
        {"approvalLimit": "800.00"},
    )


def test_renaming_a_member_is_not_logged(hotel, requester):
    hotel.update_member(requester, displayName="Chef")

    assert [entry["action"] for entry in list_entries(hotel)] == ["memberAdded"]


def test_refused_change_is_not_logged(hotel):
    hotel.update_member(hotel.admin, roles=["requester"])

    assert list_entries(hotel) == []


def test_new_price_is_logged_with_the_price_that_it_follows(hotel):
    set_price(hotel, hotel.create_article(unitPrice="10"), "11")

    [entry] = list_entries(hotel)

    assert (entry["previousValues"], entry["newValues"]) == (
        {"unitPrice": "10.00"},
        {"unitPrice": "11.00", "validFrom": "2090-01-01", "validTo": None},
    )


def test_removed_price_is_logged(hotel):
    article = set_price(hotel, hotel.create_article(), "11")

    hotel.admin.post("/price-removals", {"articleId": article["id"], "validFrom": "2090-01-01"})

    entry = list_entries(hotel)[0]
    assert (entry["action"], entry["previousValues"]) == ("priceRemoved", {"unitPrice": "11.00"})


@pytest.mark.parametrize(("topic", "expected_action"), [("people", "memberAdded"), ("prices", "priceSet")])
def test_log_is_filtered_by_topic(hotel, requester, topic, expected_action):
    set_price(hotel, hotel.create_article(), "11")

    assert [entry["action"] for entry in list_entries(hotel, topic=topic)] == [expected_action]


def test_log_is_filtered_by_subject(hotel, requester, approver):
    entries = list_entries(hotel, subjectId=approver.membership_id)

    assert [entry["subjectName"] for entry in entries] == ["General manager"]


def test_log_pages_from_the_newest_entry(hotel):
    for name in ("First", "Second", "Third"):
        hotel.create_member("requester", displayName=name)

    first_page = hotel.admin.get("/audit-entries", limit=2)
    entries = first_page["items"] + list_entries(hotel, limit=2, cursor=first_page["nextCursor"])

    assert [entry["subjectName"] for entry in entries] == ["Third", "Second", "First"]


def test_log_is_for_admins_only(approver):
    assert get_error_code(approver.request("GET", "/audit-entries")) == "forbidden"


def test_log_omits_other_organisations(requester, other_hotel):
    assert list_entries(other_hotel) == []
