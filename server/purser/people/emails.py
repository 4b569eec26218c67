# STUB
from purser.notifications.outbox import EmailKind

EMAIL_KINDS: list[EmailKind] = []
