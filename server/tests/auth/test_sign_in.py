import re
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from purser.auth.models import SignInCode
from purser.core.clock import get_current_time
from purser.core.database import begin_snapshot
from tests.factories import create_email, get_error_code, get_success
from tests.mail_server import get_text


@pytest.fixture
def request_code(client, mailbox):
    def request(email):
        get_success(client.post("/auth/start", json={"email": email}))
        return re.search(r"\d{6}", get_text(mailbox.messages[-1])).group()

    return request


@pytest.fixture
def tokens(client, hotel, request_code):
    return get_success(verify_code(client, hotel.admin.email, request_code(hotel.admin.email)))


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def list_memberships(client, token):
    return client.get("/me/memberships", headers={"Authorization": f"Bearer {token}"})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_gives_access_to_memberships(client, tokens):
    [entry] = get_success(list_memberships(client, tokens["accessToken"]))

    assert entry["organisation"]["name"] == "Hotel Test"


def test_address_is_case_insensitive(client, hotel, request_code):
    email = hotel.admin.email.upper()

    assert verify_code(client, email, request_code(email)).status_code == 200


def test_unknown_address_is_accepted_and_gets_no_email(client, mailbox):
    response = client.post("/auth/start", json={"email": create_email()})

    assert (response.status_code, mailbox.messages) == (204, [])


def test_wrong_code_is_refused(client, hotel, request_code):
    code = request_code(hotel.admin.email)

    assert get_error_code(verify_code(client, hotel.admin.email, build_wrong_code(code))) == "invalid_code"


def test_code_works_once(client, hotel, request_code):
    code = request_code(hotel.admin.email)
    verify_code(client, hotel.admin.email, code)

    assert get_error_code(verify_code(client, hotel.admin.email, code)) == "invalid_code"


def test_code_expires_after_ten_minutes(client, hotel, request_code):
    code = request_code(hotel.admin.email)

    with time_machine.travel(get_current_time() + timedelta(minutes=10, seconds=1)):
        assert get_error_code(verify_code(client, hotel.admin.email, code)) == "invalid_code"


def test_code_is_stored_hashed(hotel, request_code):
    request_code(hotel.admin.email)

    with begin_snapshot() as session:
        stored = session.scalar(select(SignInCode.code_hash).filter_by(user_id=hotel.admin.user_id))
    assert re.fullmatch("[0-9a-f]{64}", stored)


def test_new_code_does_not_reset_the_attempt_count(client, hotel, request_code):
    wrong_code = build_wrong_code(request_code(hotel.admin.email))
    for _ in range(10):
        verify_code(client, hotel.admin.email, wrong_code)

    response = verify_code(client, hotel.admin.email, request_code(hotel.admin.email))

    assert get_error_code(response) == "rate_limited"


def test_access_token_expires_after_fifteen_minutes(client, tokens):
    with time_machine.travel(get_current_time() + timedelta(minutes=15, seconds=1)):
        assert list_memberships(client, tokens["accessToken"]).status_code == 401


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert list_memberships(client, tokens["refreshToken"]).status_code == 401


def test_refresh_tolerates_a_lost_response(client, tokens):
    refresh_tokens(client, tokens)

    repeated = get_success(refresh_tokens(client, tokens))

    assert refresh_tokens(client, repeated).status_code == 200


def test_reused_refresh_token_revokes_its_successors(client, tokens):
    second = get_success(refresh_tokens(client, tokens))
    third = get_success(refresh_tokens(client, second))

    refresh_tokens(client, tokens)

    assert refresh_tokens(client, third).status_code == 401


def test_sign_out_revokes_the_refresh_token(client, tokens):
    get_success(client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]}))

    assert refresh_tokens(client, tokens).status_code == 401
