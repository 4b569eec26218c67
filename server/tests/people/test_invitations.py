from pydantic import AnyHttpUrl
from typer.testing import CliRunner

from purser.core.settings import get_settings
from purser.people import commands
from tests.factories import create_email, get_error_code
from tests.mail_server import get_text


def receive_messages(mailbox, recipient):
    mailbox.deliver_outbox()
    return mailbox.list_messages(recipient)


def invite_member(actor, member):
    return actor.request("POST", "/invitations", {"membershipId": member.membership_id})


def test_invitation_names_the_app_and_its_download_url(mailbox, hotel, monkeypatch):
    monkeypatch.setattr(get_settings(), "app_name", "Harbour Buy")
    monkeypatch.setattr(get_settings(), "app_download_url", AnyHttpUrl("https://harbour.example/app"))
    member = hotel.create_member("requester", sendInvitation=True)

    [message] = receive_messages(mailbox, member.email)

    assert message["Subject"] == "Join Hotel Test on Harbour Buy"
    assert "https://harbour.example/app" in get_text(message)


def test_member_is_added_without_an_invitation_by_default(mailbox, requester):
    assert receive_messages(mailbox, requester.email) == []


def test_repeated_invitation_replaces_the_unsent_one(mailbox, hotel):
    member = hotel.create_member("requester", sendInvitation=True)

    invite_member(hotel.admin, member)

    assert len(receive_messages(mailbox, member.email)) == 1


def test_invitation_is_dropped_after_deactivation(mailbox, hotel):
    member = hotel.create_member("requester", sendInvitation=True)

    hotel.update_member(member, active=False)

    assert receive_messages(mailbox, member.email) == []


def test_only_an_admin_invites(requester, approver):
    assert get_error_code(invite_member(approver, requester)) == "forbidden"


def test_member_of_another_organisation_cannot_be_invited(requester, other_hotel):
    assert get_error_code(invite_member(other_hotel.admin, requester)) == "not_found"


def test_create_organisation_invites_the_admin_in_its_language(mailbox):
    email = create_email()
    options = ["--name", "Seeblick", "--currency", "EUR", "--time-zone", "UTC", "--default-tax-rate", "19"]

    CliRunner().invoke(commands.app, [*options, "--language", "de", "--admin-email", email])

    assert [message["Subject"] for message in receive_messages(mailbox, email)] == [
        "Seeblick lädt Sie zu Purser ein"
    ]
