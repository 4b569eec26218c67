"""Pure count rules. `src/domain/counts.js` has `sum_subtotals` too; `rule-cases/counts.json` tests both."""

import hashlib
import io
from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from PIL import Image

from purser.counts.schemas import Subtotal

# Bounds the decoding time, which is spent under the sync lock.
MAX_SIGNATURE_PIXELS = 4_000_000
# A lone dot spans less than this share of the image's longer side.
MIN_SIGNATURE_EXTENT = 0.03
INK_LUMINANCE = 160


def list_current_subtotals(subtotals: Sequence[Subtotal]) -> list[Subtotal]:
    """A recount of a line supersedes its earlier rounds."""
    highest_round = max((subtotal.round for subtotal in subtotals), default=0)
    return [subtotal for subtotal in subtotals if subtotal.round == highest_round]


def sum_subtotals(subtotals: Sequence[Subtotal]) -> Decimal | None:
    """Return the counted quantity, or None for an uncounted line."""
    current = list_current_subtotals(subtotals)
    return sum((subtotal.quantity for subtotal in current), Decimal(0)) if current else None


def calculate_lines_hash(quantities: Iterable[tuple[UUID, Decimal]]) -> str:
    """SHA-256 of `(article_id, counted)` pairs, independent of their order and of trailing zeros."""
    rows = sorted(f"{article_id}={counted.normalize():f}" for article_id, counted in quantities)
    return hashlib.sha256("\n".join(rows).encode()).hexdigest()


def has_signature_strokes(png: bytes) -> bool:
    """Whether `png`, drawn on white, has both ink and blank paper, and its ink is more than a dot."""
    try:
        with Image.open(io.BytesIO(png)) as image:
            if image.width * image.height > MAX_SIGNATURE_PIXELS:
                return False
            page = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    except OSError:
        return False
    ink = page.convert("L").point(lambda luminance: 255 if luminance < INK_LUMINANCE else 0)
    if ink.getextrema() != (0, 255):
        return False
    left, top, right, bottom = ink.getbbox() or (0, 0, 0, 0)
    return max(right - left, bottom - top) / max(ink.size) >= MIN_SIGNATURE_EXTENT
