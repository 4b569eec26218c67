import pytest

from tests.invoices.factories import create_received_order


@pytest.fixture
def supplier_user(hotel):
    return hotel.create_member("supplier", displayName="Alpenmilch sales", supplierId=hotel.supplier["id"])


@pytest.fixture
def order(hotel, requester):
    """10 packs at 2.00, received in full."""
    return create_received_order(hotel, requester, (hotel.create_article(unitPrice="2.00"), "10"))
