"""Text search that ignores case, accents and word order."""

import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

COMBINING_MARKS = re.compile("[\u0300-\u036f]")


def normalise_search_text(text: str) -> str:
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFD", text.casefold()))


def match_search_text(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match rows whose normalised `column` contains every word of `query`."""
    return and_(
        true(), *(column.contains(word, autoescape=True) for word in normalise_search_text(query).split())
    )
