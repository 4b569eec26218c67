"""Add delivery notes and customer number requests"""

# STUB
revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    pass
