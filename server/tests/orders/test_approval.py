from concurrent.futures import ThreadPoolExecutor

import pytest
import time_machine

from purser.orders.tasks import send_due_reminders
from tests.factories import build_change, get_error_code, get_success


@pytest.fixture
def order(hotel, requester, approver):
    return hotel.submit_order(requester, "800")


def decide_order(actor, order, decision, reason=""):
    return actor.request(
        "POST", "/order-decisions", {"orderId": order["id"], "decision": decision, "reason": reason}
    )


def list_notification_kinds(actor):
    return sorted(notification["kind"] for notification in actor.list_items("/notifications"))


def test_approval_sends_the_order(order, approver):
    approved = get_success(decide_order(approver, order, "approve"))

    assert [event["status"] for event in approved["history"]] == ["pending", "approved", "sent"]


def test_rejection_closes_the_order_with_its_reason(order, approver):
    rejected = get_success(decide_order(approver, order, "reject", "Over budget"))

    assert (rejected["status"], rejected["history"][-1]["comment"]) == ("rejected", "Over budget")


@pytest.mark.parametrize("reason", ["", "No", "   no   "])
def test_rejection_requires_a_reason(order, approver, reason):
    assert get_error_code(decide_order(approver, order, "reject", reason)) == "reason_required"


def test_requester_cannot_approve_their_own_order(hotel):
    manager = hotel.create_member("requester", "approver", approvalLimit="500")

    assert (
        get_error_code(decide_order(manager, hotel.submit_order(manager, "800"), "approve")) == "own_request"
    )


def test_total_above_the_decision_limit_is_refused(hotel, order):
    junior = hotel.create_member("approver", decisionLimit="799.99")

    assert get_error_code(decide_order(junior, order, "approve")) == "decision_limit_exceeded"


def test_approver_of_another_location_does_not_find_the_order(hotel, order):
    bar_approver = hotel.create_member("approver", locationIds=[hotel.create_location()["id"]])

    assert decide_order(bar_approver, order, "approve").status_code == 404


def test_second_decision_is_told_who_decided(hotel, order, approver):
    decide_order(approver, order, "approve")

    problem = decide_order(hotel.admin, order, "reject", "Too late").json()

    assert (problem["code"], problem["params"]["name"]) == ("order_already_decided", "General manager")


def test_simultaneous_approvals_give_one_decision_and_one_supplier_email(hotel, order, approver, mailbox):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda actor: decide_order(actor, order, "approve"), [approver, hotel.admin])
    mailbox.deliver_outbox()

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(mailbox.list_messages(hotel.supplier["email"])) == 1


@pytest.mark.parametrize(("op", "expected"), [("update", "unsupported_change"), ("create", "already_exists")])
def test_queued_edit_of_an_approved_order_is_refused(hotel, order, requester, approver, op, expected):
    decide_order(approver, order, "approve")
    edit = hotel.build_order((hotel.create_article(unitPrice="1400"), "1"))

    [result] = requester.push(build_change("order", edit, op, docId=order["id"]))

    assert (result["error"]["code"], requester.get(f"/orders/{order['id']}")["total"]) == (expected, "800.00")


def test_requester_cancels_a_pending_order(order, requester):
    assert requester.post("/order-cancellations", {"orderId": order["id"]})["status"] == "cancelled"


def test_sent_order_cannot_be_cancelled(hotel, requester):
    body = {"orderId": hotel.submit_order(requester, "120")["id"]}

    assert get_error_code(requester.request("POST", "/order-cancellations", body)) == "order_already_sent"


def test_cancelled_order_cannot_be_approved(order, requester, approver):
    requester.post("/order-cancellations", {"orderId": order["id"]})

    assert get_error_code(decide_order(approver, order, "approve")) == "order_cancelled"


def test_approver_is_notified(order, approver):
    assert list_notification_kinds(approver) == ["approvalNeeded"]


def test_admins_are_notified_when_nobody_can_decide(hotel, requester):
    hotel.update_member(hotel.admin, roles=["admin"])

    hotel.submit_order(requester, "800")

    assert list_notification_kinds(hotel.admin) == ["approverMissing"]


def test_question_leaves_the_order_pending_and_notifies_the_requester(order, requester, approver):
    commented = approver.post("/order-comments", {"orderId": order["id"], "text": "What for?"})

    assert (commented["status"], list_notification_kinds(requester)) == ("pending", ["orderQuestion"])


def test_answer_notifies_only_the_approver_who_asked(hotel, order, requester, approver):
    approver.post("/order-comments", {"orderId": order["id"], "text": "What for?"})

    requester.post("/order-comments", {"orderId": order["id"], "text": "The wedding."})

    assert list_notification_kinds(approver) == ["approvalNeeded", "orderAnswer"]
    assert list_notification_kinds(hotel.admin) == ["approvalNeeded"]


def test_approval_after_the_cut_off_moves_the_delivery(hotel, requester, approver):
    hotel.supplier = hotel.create_supplier(cutOffTime="14:00")
    with time_machine.travel("2027-01-11T09:00Z"):
        order = hotel.submit_order(requester, "800")

    with time_machine.travel("2027-01-11T13:30Z"):
        approved = get_success(decide_order(approver, order, "approve"))

    assert (order["deliveryDate"], approved["deliveryDate"]) == ("2027-01-12", "2027-01-13")


def test_approver_is_reminded_once_an_hour_before_the_cut_off(hotel, requester, approver):
    hotel.supplier = hotel.create_supplier(cutOffTime="14:00")
    with time_machine.travel("2027-01-11T09:00Z"):
        hotel.submit_order(requester, "800")

    with time_machine.travel("2027-01-11T12:00:30Z"):
        send_due_reminders()
        send_due_reminders()

    assert list_notification_kinds(approver) == ["approvalNeeded", "approvalReminder"]


def test_notification_is_marked_read(order, approver):
    [notification] = approver.list_items("/notifications")

    approver.post("/notification-reads", {"notificationIds": [notification["id"]]})

    assert approver.get(f"/notifications/{notification['id']}")["readAt"] is not None
