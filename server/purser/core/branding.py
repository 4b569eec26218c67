"""The name, logo and colours that e-mails and PDFs are drawn in."""

import io
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from PIL import Image, ImageOps

DEFAULT_BRAND_COLOR = "#173B6C"
LOGO_PIXELS = 216
LOGO_TILE_PIXELS = 256

# The WCAG relative luminance at which black and white text have equal contrast.
CONTRAST_MIDPOINT_LUMINANCE = 0.179


def calculate_luminance(color: str) -> float:
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4
        for channel in (value / 255 for value in bytes.fromhex(color[1:]))
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


@lru_cache(maxsize=64)
def render_logo_tile(path: Path) -> bytes:
    """Return the image at `path` as a small square PNG on white, which suits any brand colour."""
    with Image.open(path) as image:
        logo = ImageOps.contain(ImageOps.exif_transpose(image).convert("RGBA"), (LOGO_PIXELS, LOGO_PIXELS))
    tile = Image.new("RGB", (LOGO_TILE_PIXELS, LOGO_TILE_PIXELS), "white")
    tile.paste(logo, ((tile.width - logo.width) // 2, (tile.height - logo.height) // 2), logo)
    stream = io.BytesIO()
    tile.save(stream, "PNG")
    return stream.getvalue()


@dataclass(frozen=True)
class Brand:
    name: str = "Purser"
    color: str = DEFAULT_BRAND_COLOR
    logo_path: Path | None = None

    @property
    def logo_png(self) -> bytes | None:
        """None also if the file is missing or damaged, which must not stop an order's e-mail."""
        try:
            return render_logo_tile(self.logo_path) if self.logo_path else None
        except (OSError, ValueError):
            return None

    @property
    def text_color(self) -> str:
        """The colour of text on `color`."""
        return "#000000" if calculate_luminance(self.color) > CONTRAST_MIDPOINT_LUMINANCE else "#FFFFFF"
