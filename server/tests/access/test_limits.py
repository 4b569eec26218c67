"""Each limit is refused with its cause, before memory grows with the input."""

import json
import tracemalloc

import pytest

from purser.core.file_storage import MAX_UPLOAD_BYTES
from tests.factories import build_change, create_id

MEGABYTE = 1024 * 1024


@pytest.fixture
def article(hotel):
    return hotel.create_article()


def get_refusal(response):
    return response.status_code, response.json()["detail"]


def test_an_order_has_at_most_500_lines(hotel, requester, article):
    response = requester.request("POST", "/orders", hotel.build_order(*[(article, "1")] * 501))

    assert get_refusal(response) == (
        422,
        "Invalid input: body.lines: List should have at most 500 items after validation, not 501",
    )


def test_a_request_has_at_most_200_changes(requester):
    changes = [build_change("notificationRead", {"notificationIds": []})] * 201

    response = requester.request("POST", "/changes", {"schemaVersion": 1, "changes": changes})

    assert get_refusal(response) == (
        422,
        "Invalid input: body.changes: List should have at most 200 items after validation, not 201",
    )


def test_a_note_has_at_most_2000_characters(hotel, requester, article):
    response = requester.request("POST", "/orders", hotel.build_order((article, "1"), note="x" * 2001))

    assert get_refusal(response) == (
        422,
        "Invalid input: body.note: String should have at most 2000 characters",
    )


def test_an_upload_has_at_most_25_megabytes(requester):
    content = b"%PDF-".ljust(MAX_UPLOAD_BYTES + 1)

    response = requester.request("PUT", f"/files/{create_id()}", files={"file": content})

    assert get_refusal(response) == (413, "A file may have at most 25 MB.")


def test_a_huge_body_is_refused_without_being_parsed(requester):
    content = json.dumps({"lines": [{}] * 10_000_000}).encode()

    tracemalloc.start()
    response = requester.request("POST", "/orders", content=content)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 413
    assert peak_bytes < 5 * MEGABYTE
