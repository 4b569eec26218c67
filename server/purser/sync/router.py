from fastapi import APIRouter, Response, WebSocket

from purser.core.pagination import Cursor
from purser.organisations.context import begin_read
from purser.organisations.dependencies import CurrentPrincipal
from purser.sync import changes, feed, live
from purser.sync.schemas import ChangeBatch, ChangeResults, SyncPage

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncPage)
def read_sync_page(principal: CurrentPrincipal, since: Cursor | None = None) -> Response:
    """The next page of documents after the cursor `since`. Repeat while `hasMore` is true."""
    with begin_read(principal) as context:
        page = feed.read_page(context, since)
    # Serialised directly: validating thousands of documents again would double the time.
    return Response(page.model_dump_json(), media_type="application/json")


@router.post("/changes")
def apply_changes(principal: CurrentPrincipal, batch: ChangeBatch) -> ChangeResults:
    """Apply queued changes in order. A replayed change id returns its stored result."""
    return ChangeResults(results=changes.apply_changes(principal, batch))


@router.websocket("/live")
async def stream_sync_versions(socket: WebSocket) -> None:
    await live.serve_socket(socket, socket.state.version_hub)
