from uuid import UUID

import pytest
from pydantic import ValidationError

from purser.auth import passkeys, relying_party
from purser.auth.relying_party import PasskeySettings
from purser.core.redis_client import build_redis_key, get_redis
from tests.auth.authenticator import USER_PRESENT, Authenticator, encode_base64url
from tests.factories import get_error_code, get_success
from tests.mail_server import get_text

FINGERPRINT = ":".join(["FB"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"


def send_registration(actor, authenticator, options=None):
    credential = authenticator.create_credential(options or actor.post("/me/passkey-options", None))
    return actor.request("POST", "/me/passkeys", {"name": "Kitchen phone", "credential": credential})


def sign_challenge(client, authenticator):
    return authenticator.sign_challenge(get_success(client.post("/auth/passkey-options")))


def send_assertion(client, assertion):
    return client.post("/auth/verify", json={"passkey": assertion})


def sign_in(client, authenticator):
    return send_assertion(client, sign_challenge(client, authenticator))


@pytest.fixture
def authenticator(requester):
    """Registered for the requester."""
    authenticator = Authenticator()
    get_success(send_registration(requester, authenticator))
    return authenticator


@pytest.fixture
def app_settings(monkeypatch):
    monkeypatch.setenv("IOS_APP_IDS", "ABCDE12345.app.purser.mobile, ABCDE12345.com.seeblick.orders")
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", FINGERPRINT.lower())
    monkeypatch.setattr(relying_party, "get_passkey_settings", PasskeySettings)


def test_passkey_signs_in_its_user(client, requester, authenticator):
    tokens = get_success(sign_in(client, authenticator))

    response = client.get("/me/memberships", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    assert [entry["membership"]["id"] for entry in response.json()] == [requester.membership_id]


def test_list_shows_when_a_passkey_was_used(client, requester, authenticator):
    [unused] = requester.get("/me/passkeys")
    sign_in(client, authenticator)

    [used] = requester.get("/me/passkeys")
    assert (used["name"], unused["lastUsedAt"], used["lastUsedAt"] > used["createdAt"]) == (
        "Kitchen phone",
        None,
        True,
    )


def test_owner_is_told_of_a_new_passkey(requester, mailbox):
    send_registration(requester, Authenticator())

    assert "“Kitchen phone” can now sign in" in get_text(mailbox.messages[-1])


def test_options_exclude_registered_passkeys(requester, authenticator):
    options = requester.post("/me/passkey-options", None)

    assert [entry["id"] for entry in options["excludeCredentials"]] == [
        encode_base64url(authenticator.credential_id)
    ]


def test_assertion_cannot_be_replayed(client, authenticator):
    assertion = sign_challenge(client, authenticator)
    get_success(send_assertion(client, assertion))

    assert get_error_code(send_assertion(client, assertion)) == "invalid_passkey"


def test_challenges_expire_within_five_minutes(client):
    client.post("/auth/passkey-options")

    lifetimes = [
        get_redis().ttl(key) for key in get_redis().scan_iter(build_redis_key("passkey-challenge:*"))
    ]
    assert 0 < max(lifetimes) <= 300
    assert -1 not in lifetimes


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("private_key", Authenticator().private_key),
        ("origin", "https://other.example"),
        ("origin", ANDROID_ORIGIN),
        ("flags", USER_PRESENT),
        ("user_handle", UUID(int=1).bytes),
    ],
    ids=["other-key", "other-domain", "unlisted-app", "not-unlocked", "other-user"],
)
def test_faulty_assertion_is_refused(client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_error_code(sign_in(client, authenticator)) == "invalid_passkey"


def test_counter_that_goes_back_is_refused(client, authenticator):
    authenticator.sign_count = 5
    get_success(sign_in(client, authenticator))
    authenticator.sign_count = 4

    assert get_error_code(sign_in(client, authenticator)) == "invalid_passkey"


@pytest.mark.parametrize("part", ["clientDataJSON", "authenticatorData", "signature"])
@pytest.mark.parametrize("value", [None, "", "A", "W10", "NQ"])
def test_malformed_assertion_is_refused(client, authenticator, part, value):
    assertion = sign_challenge(client, authenticator)
    assertion["response"][part] = value

    assert get_error_code(send_assertion(client, assertion)) == "invalid_passkey"


def test_removed_passkey_does_not_sign_in(client, requester, authenticator):
    [passkey] = requester.get("/me/passkeys")

    get_success(requester.request("DELETE", f"/me/passkeys/{passkey['id']}"))

    assert get_error_code(sign_in(client, authenticator)) == "unknown_passkey"


def test_deactivated_user_does_not_sign_in(client, hotel, requester, authenticator):
    hotel.update_member(requester, active=False)

    assert get_error_code(sign_in(client, authenticator)) == "unknown_passkey"


def test_passkey_of_another_user_is_neither_listed_nor_removed(hotel, requester, authenticator):
    [passkey] = requester.get("/me/passkeys")

    assert hotel.admin.get("/me/passkeys") == []
    assert get_error_code(hotel.admin.request("DELETE", f"/me/passkeys/{passkey['id']}")) == "not_found"


def test_registration_challenge_is_bound_to_its_user(hotel, requester):
    options = requester.post("/me/passkey-options", None)

    assert get_error_code(send_registration(hotel.admin, Authenticator(), options)) == "invalid_passkey"


def test_credential_id_cannot_be_registered_twice(hotel, authenticator):
    assert get_error_code(send_registration(hotel.admin, authenticator)) == "invalid_passkey"


def test_number_of_passkeys_is_limited(requester, authenticator, monkeypatch):
    monkeypatch.setattr(passkeys, "MAX_PASSKEY_COUNT", 1)

    assert get_error_code(requester.request("POST", "/me/passkey-options")) == "too_many_passkeys"


def test_listed_android_app_signs_in(client, authenticator, app_settings):
    authenticator.origin = ANDROID_ORIGIN

    assert sign_in(client, authenticator).status_code == 200


def test_apple_association_lists_the_apps(client, app_settings):
    response = client.get("/.well-known/apple-app-site-association")

    assert response.headers["content-type"] == "application/json"
    assert response.json() == {
        "webcredentials": {"apps": ["ABCDE12345.app.purser.mobile", "ABCDE12345.com.seeblick.orders"]}
    }


def test_asset_links_grant_both_relations(client, app_settings):
    assert client.get("/.well-known/assetlinks.json").json() == [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": "app.purser.mobile",
                "sha256_cert_fingerprints": [FINGERPRINT],
            },
        }
    ]


def test_sha1_fingerprint_is_refused():
    with pytest.raises(ValidationError, match="android_certificate_fingerprints"):
        PasskeySettings(android_certificate_fingerprints=":".join(["FB"] * 20))
