from fastapi import APIRouter, Response, status

from purser.operations.health import Readiness, check_readiness

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Answers while the process runs. It checks no dependency."""


@router.get("/ready", responses={503: {"model": Readiness}})
def get_readiness(response: Response) -> Readiness:
    """503 unless the database is reachable and migrated, and the file storage is writable."""
    readiness = check_readiness()
    if not readiness.is_ready:
        response.status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    return readiness
