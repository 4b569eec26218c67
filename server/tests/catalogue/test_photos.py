from tests.factories import create_png, get_error_code


def create_article_with_photo(hotel, url):
    body = {"name": "Butter", "supplierId": hotel.supplier["id"], "imageUrl": url}
    return hotel.admin.request("POST", "/articles", body)


def test_colleague_downloads_an_article_photo(hotel, requester):
    article = create_article_with_photo(hotel, hotel.admin.upload_file(create_png())).json()

    assert requester.request("GET", article["imageUrl"]).content == create_png()


def test_pdf_is_refused_as_a_photo(hotel):
    response = create_article_with_photo(hotel, hotel.admin.upload_file(b"%PDF-1.7"))

    assert get_error_code(response) == "unsupported_file_type"


def test_upload_of_another_organisation_is_not_found(hotel, other_hotel):
    response = create_article_with_photo(hotel, other_hotel.admin.upload_file(create_png()))

    assert get_error_code(response) == "not_found"
