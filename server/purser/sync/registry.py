"""Every collection and change type, gathered from the features."""

from purser.catalogue import resources as catalogue
from purser.counts import resources as counts
from purser.invoices import resources as invoices
from purser.notifications import resources as notifications
from purser.orders import resources as orders
from purser.organisations import resources as organisations
from purser.organisations.replication import ChangeType, Collection
from purser.people import resources as people
from purser.punch_out import resources as punch_out
from purser.receipts import resources as receipts
from purser.stock import resources as stock
from purser.suppliers import resources as suppliers
from purser.transfers import resources as transfers

FEATURES = [
    organisations,
    notifications,
    people,
    catalogue,
    punch_out,
    orders,
    suppliers,
    receipts,
    transfers,
    counts,
    invoices,
    stock,
]

# In the order of a sync pass. Articles come last, so the app is usable while they load.
COLLECTIONS: list[Collection] = sorted(
    (collection for feature in FEATURES for collection in feature.COLLECTIONS),
    key=lambda collection: collection is catalogue.ARTICLES,
)
CHANGE_TYPES: dict[tuple[str, str], ChangeType] = {
    (change_type.entity, change_type.op): change_type
    for feature in FEATURES
    for change_type in feature.CHANGE_TYPES
}
