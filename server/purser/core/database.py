"""The engine, the declarative base and the transaction boundaries."""

import logging
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Engine,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Session

from purser.core.settings import get_settings

# Below the app's 10 s request timeout, so that a blocked write is answered with 503.
LOCK_TIMEOUT_MILLISECONDS = 8000

logger = logging.getLogger(__name__)
after_commit_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="after-commit")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        dict[str, Any]: JSONB,
        list[dict[str, Any]]: JSONB,
    }


@cache
def get_engine() -> Engine:
    settings = get_settings()
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=LOCK_TIMEOUT_MILLISECONDS / 1000,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": f"-c lock_timeout={LOCK_TIMEOUT_MILLISECONDS} -c timezone=UTC -c jit=off"},
    )


@cache
def get_snapshot_engine() -> Engine:
    return get_engine().execution_options(isolation_level="REPEATABLE READ", postgresql_readonly=True)


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Yield a READ COMMITTED session that commits on exit and then starts its after-commit callbacks."""
    with Session(get_engine(), expire_on_commit=False) as session:
        with session.begin():
            yield session
        for callback in session.info.get("after_commit", []):
            after_commit_executor.submit(run_callback, callback)


@contextmanager
def begin_snapshot() -> Iterator[Session]:
    """Yield a read-only session whose queries all see one snapshot."""
    # Ends with COMMIT because psycopg discards its prepared statements on ROLLBACK.
    with Session(get_snapshot_engine(), expire_on_commit=False) as session, session.begin():
        yield session


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Run `callback` once, off the request thread, if `session` commits. A failure is only logged."""
    callbacks = session.info.setdefault("after_commit", [])
    if callback not in callbacks:
        callbacks.append(callback)


def run_callback(callback: Callable[[], object]) -> None:
    try:
        callback()
    except Exception as error:
        logger.warning("After-commit callback failed: %r", error)


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """`column IN ids` with one array parameter, so that the statement is the same for any number of ids."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))
