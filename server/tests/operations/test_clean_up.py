from datetime import timedelta
from uuid import UUID

import time_machine
from sqlalchemy import func, select

from purser.auth.codes import issue_code
from purser.auth.models import SignInCode, TokenFamily
from purser.auth.service import sign_in
from purser.core.clock import get_current_time
from purser.core.database import begin_transaction
from purser.operations.clean_up import delete_expired_rows
from purser.organisations.models import Tombstone, User
from tests.factories import Replica, create_png, get_error_code


def travel_days(day_count):
    return time_machine.travel(get_current_time() + timedelta(days=day_count))


def clean_up_after(day_count):
    with travel_days(day_count):
        delete_expired_rows()


def count_rows(condition):
    with begin_transaction() as session:
        return session.scalar(select(func.count()).where(condition))


def run_as_user(actor, action):
    with begin_transaction() as session:
        action(session, session.get_one(User, UUID(actor.user_id)))


def delete_order_list(requester):
    order_list = requester.post("/order-lists", {"name": "Bar", "lines": []})
    requester.request("DELETE", f"/order-lists/{order_list['id']}")


def test_an_expired_code_is_deleted(requester):
    run_as_user(requester, issue_code)

    clean_up_after(1)

    assert count_rows(SignInCode.user_id == requester.user_id) == 0


def test_a_valid_token_family_is_kept(requester):
    run_as_user(requester, sign_in)

    clean_up_after(89)

    assert count_rows(TokenFamily.user_id == requester.user_id) == 1


def test_an_expired_token_family_is_deleted(requester):
    run_as_user(requester, sign_in)

    clean_up_after(91)

    assert count_rows(TokenFamily.user_id == requester.user_id) == 0


def test_an_old_tombstone_is_deleted(requester):
    delete_order_list(requester)

    clean_up_after(91)

    assert count_rows(Tombstone.org_id == requester.org_id) == 0


def test_a_phone_that_missed_a_deleted_tombstone_still_drops_the_document(requester):
    order_list = requester.post("/order-lists", {"name": "Bar", "lines": []})
    replica = Replica(requester).pull()
    requester.request("DELETE", f"/order-lists/{order_list['id']}")

    with travel_days(91):
        delete_expired_rows()
        replica.pull()

    assert replica.list_documents("orderLists") == []


def test_a_phone_that_syncs_monthly_keeps_its_replica(requester):
    replica = Replica(requester).pull()
    with travel_days(30):
        replica.pull()

    with travel_days(60):
        assert replica.pull_page()["reset"] is False


def test_an_upload_that_was_never_attached_is_deleted(requester):
    url = requester.upload_file(create_png())

    clean_up_after(401)

    assert get_error_code(requester.request("GET", url)) == "not_found"


def test_an_attached_file_is_kept(hotel):
    url = hotel.admin.upload_file(create_png())
    hotel.create_article(imageUrl=url)

    clean_up_after(401)

    assert hotel.admin.request("GET", url).content == create_png()
