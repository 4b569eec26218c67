import pytest

from tests.factories import create_id, create_png, get_error_code


def put_file(actor, url, content):
    return actor.request("PUT", url, files={"file": ("photo.png", content, "image/png")})


@pytest.fixture
def url():
    return f"/files/{create_id()}"


def test_uploader_downloads_the_file(requester):
    assert requester.request("GET", requester.upload_file(create_png())).content == create_png()


def test_unattached_file_is_hidden_from_colleagues(hotel, requester):
    assert hotel.admin.request("GET", requester.upload_file(create_png())).status_code == 404


def test_repeated_upload_keeps_the_first_content(requester):
    url = requester.upload_file(b"%PDF-1.7 first")

    put_file(requester, url, b"%PDF-1.7 second")

    assert requester.request("GET", url).content == b"%PDF-1.7 first"


def test_colleague_cannot_replace_a_file(hotel, requester):
    assert (
        get_error_code(put_file(hotel.admin, requester.upload_file(create_png()), create_png()))
        == "already_exists"
    )


def test_type_is_checked_by_content(requester, url):
    assert get_error_code(put_file(requester, url, b"<script>alert(1)</script>")) == "unsupported_file_type"


def test_file_over_25_megabytes_is_refused(requester, url):
    assert get_error_code(put_file(requester, url, b"%PDF-" + bytes(25 * 1024 * 1024))) == "file_too_large"
