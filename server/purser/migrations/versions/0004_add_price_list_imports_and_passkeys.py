"""Add price list imports and passkeys"""

# STUB
revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    pass
