from purser.notifications import schemas, service
from purser.notifications.models import Notification
from purser.organisations.replication import ALL_ROLES, ChangeType, Collection

NOTIFICATIONS = Collection(
    model=Notification,
    document_type=schemas.NotificationDocument,
    roles=ALL_ROLES,
    build_visibility_filter=lambda context: Notification.membership_id == context.member.id,
    closed_at_column=Notification.created_at,
)

COLLECTIONS = [NOTIFICATIONS]

CHANGE_TYPES = [
    ChangeType("notificationRead", "create", schemas.NotificationReadCreate, service.mark_notifications_read),
]
