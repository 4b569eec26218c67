import pytest


@pytest.fixture
def supplier_user(hotel):
    return hotel.create_member("supplier", displayName="Alpenmilch sales", supplierId=hotel.supplier["id"])


@pytest.fixture
def order(hotel, requester, supplier_user):
    return hotel.submit_order(requester, "120")
