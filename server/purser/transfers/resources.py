# STUB
from purser.organisations.replication import ChangeType, Collection

COLLECTIONS: list[Collection] = []
CHANGE_TYPES: list[ChangeType] = []
