"""The REST resources: read routes for each collection, and a write route for each change type."""

from typing import Annotated, Any
from uuid import UUID, uuid4

from fastapi import APIRouter, Query
from pydantic import Field, TypeAdapter, create_model
from pydantic.alias_generators import to_pascal, to_snake
from sqlalchemy import Select, select

from purser.core.errors import NotFoundError
from purser.core.pagination import Page, PageQuery, decode_cursor, encode_cursor
from purser.core.schemas import RequestModel
from purser.organisations.context import MemberContext, Principal, begin_read, begin_write
from purser.organisations.dependencies import CurrentPrincipal
from purser.organisations.records import get_entity_name
from purser.organisations.replication import ChangeType, Collection
from purser.sync.registry import CHANGE_TYPES, COLLECTIONS

SORT_KEY = TypeAdapter(UUID)

router = APIRouter()


def build_path(entity: str) -> str:
    """`costCentre` is at `/cost-centres`, and `category` at `/categories`."""
    name = to_snake(entity).replace("_", "-")
    return f"/{name.removesuffix('y')}ies" if name.endswith("y") else f"/{name}s"


def select_visible_ids(context: MemberContext, collection: Collection) -> Select[UUID]:
    context.require_role(*collection.roles)
    model = collection.model
    return select(model.id).where(model.org_id == context.org_id, collection.build_visibility_filter(context))


def is_visible(context: MemberContext, collection: Collection, doc_id: UUID) -> bool:
    statement = select_visible_ids(context, collection).where(collection.model.id == doc_id)
    return context.session.scalar(statement) is not None


def add_read_routes(collection: Collection) -> None:
    entity = get_entity_name(collection.model)
    path = build_path(entity)
    page_type: Any = Page[collection.document_type]  # type: ignore[name-defined]

    @router.get(path, name=f"list_{to_snake(collection.name)}", tags=[path[1:]], response_model=page_type)
    def list_documents(principal: CurrentPrincipal, query: Annotated[PageQuery, Query()]) -> Any:
        with begin_read(principal) as context:
            statement = select_visible_ids(context, collection).order_by(collection.model.id)
            if query.cursor:
                statement = statement.where(collection.model.id > decode_cursor(SORT_KEY, query.cursor))
            ids = context.session.scalars(statement.limit(query.limit + 1)).all()
            return page_type(
                items=collection.load_documents(context, ids[: query.limit]),
                next_cursor=encode_cursor(SORT_KEY, ids[query.limit - 1]) if ids[query.limit :] else None,
            )

    @router.get(
        f"{path}/{{id}}",
        name=f"get_{to_snake(entity)}",
        tags=[path[1:]],
        response_model=collection.document_type,
    )
    def get_document(principal: CurrentPrincipal, id: UUID) -> Any:
        with begin_read(principal) as context:
            if not is_visible(context, collection, id):
                raise NotFoundError(entity=entity, id=str(id))
            return collection.load_documents(context, [id])[0]


def run_change(
    principal: Principal, change_type: ChangeType, doc_id: UUID, payload: RequestModel | None
) -> Any:
    with begin_write(principal) as context:
        record = change_type.run(context, doc_id, payload)
        if record is None or change_type.collection is None:
            return None
        return change_type.collection.load_documents(context, [record.id])[0]


def add_write_route(change_type: ChangeType) -> None:
    path = build_path(change_type.entity)
    collection = change_type.collection
    payload_type: Any = change_type.payload_type
    options: dict[str, Any] = {
        "name": f"{change_type.op}_{to_snake(change_type.entity)}",
        "tags": [path[1:]],
        "response_model": collection.document_type if collection else None,
    }

    if change_type.op == "create":
        body_name = f"{to_pascal(to_snake(change_type.entity))}CreateBody"
        body_type: Any = create_model(
            body_name, __base__=payload_type, id=(UUID, Field(default_factory=uuid4))
        )

        @router.post(path, status_code=201 if collection else 204, **options)
        def create_document(principal: CurrentPrincipal, body: body_type) -> Any:
            values = dict(body)
            doc_id = values.pop("id")
            return run_change(principal, change_type, doc_id, payload_type.model_construct(**values))

    elif change_type.op == "update":

        @router.put(f"{path}/{{id}}", status_code=200 if collection else 204, **options)
        def update_document(principal: CurrentPrincipal, id: UUID, body: payload_type) -> Any:
            return run_change(principal, change_type, id, body)

    else:

        @router.delete(f"{path}/{{id}}", status_code=204, **options)
        def delete_document(principal: CurrentPrincipal, id: UUID) -> None:
            run_change(principal, change_type, id, None)


for registered_collection in COLLECTIONS:
    add_read_routes(registered_collection)
for registered_change_type in CHANGE_TYPES.values():
    add_write_route(registered_change_type)
