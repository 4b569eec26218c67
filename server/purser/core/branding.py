"""The name and colours that e-mails and PDFs are drawn in."""

from dataclasses import dataclass

DEFAULT_BRAND_COLOR = "#173B6C"

# The WCAG relative luminance at which black and white text have equal contrast.
CONTRAST_MIDPOINT_LUMINANCE = 0.179


def calculate_luminance(color: str) -> float:
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4
        for channel in (value / 255 for value in bytes.fromhex(color[1:]))
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


@dataclass(frozen=True)
class Brand:
    name: str = "Purser"
    color: str = DEFAULT_BRAND_COLOR

    @property
    def text_color(self) -> str:
        """The colour of text on `color`."""
        return "#000000" if calculate_luminance(self.color) > CONTRAST_MIDPOINT_LUMINANCE else "#FFFFFF"
